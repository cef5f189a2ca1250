const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Google Pay answers only an app whose manifest asks for it. */
module.exports = function withGooglePay(config, { enabled }) {
  if (!enabled) return config;
  return withAndroidManifest(config, (android) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'com.google.android.gms.wallet.api.enabled',
      'true',
    );
    return android;
  });
};
