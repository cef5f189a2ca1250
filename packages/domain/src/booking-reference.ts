/** People type a reference in lower case, and in groups: "abc 234" is ABC234. */
export function parseBookingRef(typed: string): string | null {
  const reference = typed.toUpperCase().replace(/[\s-]/g, '');
  return /^[A-Z\d]{6}$/.test(reference) ? reference : null;
}
