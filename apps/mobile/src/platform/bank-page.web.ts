import type { BankPage } from './bank-page-types';

/** In the same tab: a window opened after a request would be blocked as a pop-up. */
export const bankPage: BankPage = {
  returnTo: 'web',
  open: async (url) => window.location.assign(url),
};
