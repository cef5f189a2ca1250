import { googleSavePage, walletAddress, walletOfBrowser } from '@airline/domain/wallets';
import type { Wallet } from './wallet-types';

const kind = walletOfBrowser(navigator.userAgent);

export const wallet: Wallet = {
  kind: () => Promise.resolve(kind),

  async add(walletPassUrls) {
    const paths = walletPassUrls.map((url) => new URL(url).pathname);
    if (kind === 'apple') {
      location.assign(walletAddress(paths, 'pkpass'));
    } else {
      // Asked for from here, so that a failure leaves the pass on the screen.
      const response = await fetch(walletAddress(paths, 'google-jwt'));
      if (!response.ok) throw new Error(`The server answered ${response.status} for Google Wallet.`);
      location.assign(googleSavePage(await response.text()));
    }
    return 'left_to_system';
  },
};
