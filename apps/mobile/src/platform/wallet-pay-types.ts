import type { AirlineProfile } from '@airline/domain/airline';
import type { Money } from '@airline/domain/money';

export interface WalletToken {
  kind: 'apple_pay' | 'google_pay';
  token: string;
}

export interface WalletPay {
  /** The wallet that both this device and the airline's settings allow. */
  offered: (airline: AirlineProfile, price: Money) => Promise<WalletToken['kind'] | null>;
  /**
   * Shows the system's sheet, which stays open until `charge` says whether the money was taken.
   * Closing the sheet is no error and charges nothing.
   */
  pay: (
    airline: AirlineProfile,
    price: Money,
    charge: (token: WalletToken) => Promise<boolean>,
  ) => Promise<void>;
}
