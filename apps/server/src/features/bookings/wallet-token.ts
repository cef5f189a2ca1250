import { createHmac, hash } from 'node:crypto';

/** A passenger's pass for a segment keeps its serial through every reissue. */
export function walletSerial(bookingId: string, passengerId: string, segmentId: string): string {
  return hash('sha256', `${bookingId} ${passengerId} ${segmentId}`, 'base64url').slice(0, 22);
}

/** The unguessable end of a `walletPassUrl`: the booking's id, and 128 bits that only its secret can give. */
export function walletToken(bookingId: string, secret: string, serial: string): string {
  const signature = createHmac('sha256', secret).update(serial).digest('hex').slice(0, 32);
  return signature + Buffer.from(bookingId).toString('base64url');
}

export function bookingIdIn(token: string): string | null {
  const bookingId = Buffer.from(token.slice(32), 'base64url').toString();
  return /^[\w.~-]+$/.test(bookingId) ? bookingId : null;
}
