export interface ScannedPass {
  /** The first leg's. Some airlines use all seven characters, which no booking of ours has. */
  bookingRef: string;
  /** As the barcode spells it, which keeps at most 18 characters. */
  lastName: string;
  /** Empty where the name has one part. It may be cut short, or end in a title. */
  firstName: string;
}

/** Format, legs, name, ticket indicator, reference, origin and destination: the part that every issuer gets right. */
const FIXED_START = /^M[1-9](.{20}).([A-Z\d][A-Z\d ]{6})[A-Z]{6}/;

/** Whose booking a scanned IATA barcode belongs to, or null for any other code. */
export function readBoardingPass(text: string): ScannedPass | null {
  const [, name = '', bookingRef] = FIXED_START.exec(text) ?? [];
  const [lastName, firstName = ''] = name.split('/').map((part) => part.trim());
  return bookingRef && lastName ? { bookingRef: bookingRef.trim(), lastName, firstName } : null;
}
