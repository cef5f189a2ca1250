import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { BankPage } from './bank-page-types';

export const bankPage: BankPage = {
  returnTo: 'app',
  async open(url, orderPath) {
    // A session that shares no cookies spares iOS its "wants to sign in" question.
    await openAuthSessionAsync(url, createURL(orderPath), { preferEphemeralSession: true });
  },
};
