import { refreshAsync, TokenError } from 'expo-auth-session';
import * as SecureStore from 'expo-secure-store';

export interface Tokens {
  access_token: string;
  refresh_token?: string;
  expires_in: number;
}

/** The long-lived half of a sign-in: in the keychain on a phone, in an HttpOnly cookie in a browser. */
export interface RefreshToken {
  /** Sent with every request, so that the server knows where to put a new one. */
  headers: Record<string, string>;
  read: () => Promise<string | undefined>;
  keep: (token: string | undefined) => Promise<void>;
  forget: () => Promise<void>;
  /** Rejects unless the server gave a clear yes or no. */
  exchange: (endpoint: string) => Promise<Partial<Tokens> | 'refused'>;
}

const KEY = 'refresh-token';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const refreshToken: RefreshToken = {
  headers: {},
  read: async () => (await SecureStore.getItemAsync(KEY, OPTIONS)) ?? undefined,
  async keep(token) {
    if (token) await SecureStore.setItemAsync(KEY, token, OPTIONS);
  },
  forget: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
  async exchange(tokenEndpoint) {
    const held = await refreshToken.read();
    if (!held) return 'refused';
    try {
      const reply = await refreshAsync({ clientId: 'app', refreshToken: held }, { tokenEndpoint });
      return {
        access_token: reply.accessToken,
        refresh_token: reply.refreshToken,
        expires_in: reply.expiresIn,
      };
    } catch (error) {
      if (error instanceof TokenError && error.code === 'invalid_grant') return 'refused';
      throw error;
    }
  },
};
