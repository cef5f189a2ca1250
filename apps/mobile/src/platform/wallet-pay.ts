import type { AirlineProfile } from '@airline/domain/airline';
import { minorDigits, type Money } from '@airline/domain/money';
import {
  EnvironmentEnum,
  PaymentComplete,
  PaymentMethodNameEnum,
  PaymentRequest,
  SupportedNetworkEnum,
  type PaymentMethodData,
} from '@rnw-community/react-native-payments';
import { Platform } from 'react-native';
import type { WalletPay } from './wallet-pay-types';

const kind = Platform.OS === 'ios' ? 'apple_pay' : 'google_pay';

/** What the library's iOS and Android modules reject with when the traveller closes the sheet. */
const CLOSED = ['payment_error', 'E_CANCELLED_BY_USER'];

function methodsOf({ payments, brand, live }: AirlineProfile, currencyCode: string): PaymentMethodData[] {
  const terms = {
    currencyCode,
    countryCode: brand.homeCountry,
    supportedNetworks: [
      SupportedNetworkEnum.Visa,
      SupportedNetworkEnum.Mastercard,
      SupportedNetworkEnum.Amex,
    ],
  };
  if (kind === 'apple_pay') {
    if (!payments.applePay) return [];
    const data = { ...terms, merchantIdentifier: payments.applePay.merchantId };
    return [{ supportedMethods: PaymentMethodNameEnum.ApplePay, data }];
  }
  if (!payments.googlePay) return [];
  const { gateway, gatewayMerchantId } = payments.googlePay;
  const environment = live ? EnvironmentEnum.PRODUCTION : EnvironmentEnum.TEST;
  const data = { ...terms, environment, gatewayConfig: { gateway, gatewayMerchantId } };
  return [{ supportedMethods: PaymentMethodNameEnum.AndroidPay, data }];
}

function requestFor(airline: AirlineProfile, { amountMinor, currency }: Money): PaymentRequest {
  const digits = minorDigits(currency);
  const amount = { currency, value: (amountMinor / 10 ** digits).toFixed(digits) };
  return new PaymentRequest(methodsOf(airline, currency), { total: { label: airline.brand.name, amount } });
}

export const walletPay: WalletPay = {
  async offered(airline, price) {
    if (methodsOf(airline, price.currency).length === 0) return null;
    // It rejects on a phone with no Google Pay, and in Expo Go, which lacks the native module.
    const able = await requestFor(airline, price)
      .canMakePayment()
      .catch(() => false);
    return able ? kind : null;
  },

  async pay(airline, price, charge) {
    const response = await requestFor(airline, price)
      .show()
      .catch((error: { code?: string }) =>
        CLOSED.includes(error.code ?? '') ? null : Promise.reject(error),
      );
    if (!response) return;
    const { applePayToken, androidPayToken } = response.details;
    // Google's test gateway gives no token, and the library then leaves `rawToken` empty.
    const google = androidPayToken.rawToken || 'examplePaymentMethodToken';
    let charged = false;
    try {
      charged = await charge({ kind, token: kind === 'apple_pay' ? JSON.stringify(applePayToken) : google });
    } finally {
      await response.complete(charged ? PaymentComplete.SUCCESS : PaymentComplete.FAIL);
    }
  },
};
