import type { Airport } from './airport.ts';
import type { Policy } from './policy.ts';

export interface Brand {
  name: string;
  /** The IATA designator, "XY". */
  code: string;
  homeCountry: string;
  colors: { primary: string; accent: string };
  /** The mark, as SVG markup. */
  logoSvg: string;
  contact: { phone: string; email: string; url: string };
}

export const OPTIONAL_PARTS = ['fast_track', 'rebooking', 'changes', 'claims', 'assistance'] as const;
export type OptionalPart = (typeof OPTIONAL_PARTS)[number];

export interface WalletPayments {
  applePay: { merchantId: string } | null;
  googlePay: { gateway: string; gatewayMerchantId: string; merchantId: string } | null;
}

/** All that the app needs to know of the airline. It ships with the app and is refreshed from the server. */
export interface AirlineProfile {
  brand: Brand;
  currency: string;
  policy: Policy;
  payments: WalletPayments;
  /** The optional parts of the airline contract that this airline offers. The app hides the rest. */
  offers: OptionalPart[];
  /** False for a test system, whose cards and tickets are not real. */
  live: boolean;
  airports: Airport[];
  /** Whom to credit for flight status, where a public feed supplies it. */
  statusCredit: { text: string; url: string } | null;
}
