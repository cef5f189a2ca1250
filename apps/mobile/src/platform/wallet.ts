import { walletAddress } from '@airline/domain/wallets';
import { Linking, Platform, TurboModuleRegistry } from 'react-native';
import type WalletManager from 'react-native-wallet-manager';
import type { Wallet, WalletOutcome } from './wallet-types';

const NOT_FAILURES: Partial<Record<string, WalletOutcome>> = {
  USER_CANCELLED: 'cancelled',
  RESULT_CANCELED: 'cancelled',
  PASS_ALREADY_EXISTS: 'already_there',
};

function library(): typeof WalletManager {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws on import in Expo Go, which lacks its native part
  return require('react-native-wallet-manager').default;
}

export const wallet: Wallet = {
  async kind() {
    if (!TurboModuleRegistry.get('NativeWalletManager') || !(await library().canAddPasses())) return null;
    return Platform.OS === 'ios' ? 'apple' : 'google';
  },

  async add(walletPassUrls) {
    const address = walletAddress(walletPassUrls, Platform.OS === 'ios' ? 'pkpass' : 'google-jwt');
    // The library's sheet holds one pass on iOS. Safari's takes a bundle.
    if (Platform.OS === 'ios' && walletPassUrls.length > 1) {
      await Linking.openURL(address);
      return 'left_to_system';
    }
    try {
      await library().addPassFromUrl(address);
      return 'added';
    } catch (error) {
      const outcome = NOT_FAILURES[(error as { code?: string }).code ?? ''];
      if (!outcome) throw error;
      return outcome;
    }
  },
};
