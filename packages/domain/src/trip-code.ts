/** Anyone with a photo of a pass can ask for codes and guess at them, so six digits would be too few. */
export const TRIP_CODE_DIGITS = 8;
export const TRIP_CODE_MINUTES = 15;

/** The code that is mailed to a booking's contact, as people type or paste it. */
export function parseTripCode(typed: string): string | null {
  const code = typed.replace(/[\s-]/g, '');
  return /^\d+$/.test(code) && code.length === TRIP_CODE_DIGITS ? code : null;
}
