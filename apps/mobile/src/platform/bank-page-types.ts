/** The bank's 3-D Secure page, which ends by leading back to the order. */
export interface BankPage {
  returnTo: 'app' | 'web';
  open: (url: string, orderPath: string) => Promise<void>;
}
