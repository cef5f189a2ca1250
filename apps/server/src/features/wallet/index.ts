import { StartupError } from '@airline/config/startup-error';
import type { Context, Feature } from '../../infra/context.ts';
import { appleRoutes } from './apple-routes.ts';
import { walletRoutes } from './routes.ts';
import { keepWalletsCurrent } from './update-passes.ts';
import { walletsOf } from './wallets.ts';

export { logoDataUrl, logoPng } from './brand-images.ts';
export { sendToWallet } from './send-to-wallet.ts';
export { walletsOf, type KeyedPass } from './wallets.ts';

function checkCertificate(ctx: Context): void {
  if (!walletsOf(ctx).apple?.development) return;
  if (ctx.capabilities().live) {
    throw new StartupError(
      'A live airline cannot sign passes with the development certificate. Set APPLE_PASS_CERT_FILE, APPLE_PASS_KEY_FILE and APPLE_WWDR_CERT_FILE, or APPLE_WALLET=off.',
    );
  }
  ctx.log.warn(
    'Apple Wallet passes are signed with a development certificate, which real iPhones refuse. See docs/wallets.md.',
  );
}

export const walletFeature: Feature = (app, ctx) => {
  const { apple } = walletsOf(ctx);
  walletRoutes(app, ctx);
  appleRoutes(app, ctx);
  keepWalletsCurrent(ctx);
  ctx.hooks.starting.on(() => checkCertificate(ctx));
  ctx.hooks.stopped.on(() => apple?.close());
};
