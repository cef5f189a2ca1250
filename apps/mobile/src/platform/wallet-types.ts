import type { WalletKind } from '@airline/domain/wallets';

/** `left_to_system`: the system's own sheet has it now, and does not say how that ends. */
export type WalletOutcome = 'added' | 'already_there' | 'cancelled' | 'left_to_system';

export interface Wallet {
  /** Null on a device with no wallet. */
  kind: () => Promise<WalletKind | null>;
  /** Opens the system's sheet. It rejects only for a real failure. */
  add: (walletPassUrls: string[]) => Promise<WalletOutcome>;
}
