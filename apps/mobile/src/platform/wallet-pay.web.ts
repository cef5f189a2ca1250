import type { WalletPay } from './wallet-pay-types';

/** In a browser both wallets need a third party's script or a merchant session, and the app calls no third party. */
export const walletPay: WalletPay = {
  offered: async () => null,
  pay: () => Promise.reject(new Error('A browser has no wallet to pay with.')),
};
