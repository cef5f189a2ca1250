export type WalletKind = 'apple' | 'google';

/** Apple's bundle holds ten passes. Google's save link holds about six within the 1,800 characters that it allows. */
export const MOST_PASSES_AT_ONCE: Record<WalletKind, number> = { apple: 10, google: 6 };

/** The wallet that a browser can hand a pass to. iPads and computers have none to show at a gate. */
export function walletOfBrowser(userAgent: string): WalletKind | null {
  if (/\biPhone\b/.test(userAgent)) return 'apple';
  return /\bAndroid\b/.test(userAgent) ? 'google' : null;
}

/**
 * What each form of a pass's address answers with: `pkpass` a file for Apple Wallet, `google` a redirect to Google's
 * save page, and `google-jwt` the token that Android's own save sheet takes.
 */
export type WalletFormat = 'pkpass' | 'google' | 'google-jwt';

/** One address for all these passes. It names the token of each, so that one pass's address never opens another. */
export function walletAddress(walletPassUrls: readonly string[], format: WalletFormat): string {
  const [first, ...others] = walletPassUrls;
  const tokens = others.map((url) => url.slice(url.lastIndexOf('/') + 1));
  return `${first}${format === 'pkpass' ? '' : `/${format}`}${tokens.length > 0 ? `?with=${tokens.join(',')}` : ''}`;
}

export function googleSavePage(jwt: string): string {
  return `https://pay.google.com/gp/v/save/${jwt}`;
}
