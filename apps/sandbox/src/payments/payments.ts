import { randomUUID } from 'node:crypto';
import { AirlineRefusal } from '@airline/airline-contract/errors';
import type { Payment, PaymentMethod } from '@airline/airline-contract/payments';
import { getHold } from '../holds/holds.ts';
import type { Sandbox } from '../sandbox.ts';

type StoredPayment = Payment & { challenge?: string; returnUrl?: string };

const DECLINED_CARDS: Record<string, Payment['declineReason']> = {
  '4000000000000002': 'declined',
  '4000000000009995': 'insufficient_funds',
};
const CHALLENGED_CARD = '4000000000003220';

export function getPayment({ db }: Sandbox, value: string, column: 'id' | 'challenge' = 'id'): StoredPayment {
  const [payment] = db.documents<StoredPayment>(`SELECT doc FROM payments WHERE ${column} = ?`, value);
  if (!payment) throw new AirlineRefusal('not_found', 'There is no such payment.');
  return payment;
}

/** Changes a payment that is in one of the states `from`, and leaves any other as it is. */
export function movePayment(
  sandbox: Sandbox,
  id: string,
  from: Payment['status'][],
  changes: Partial<StoredPayment>,
): StoredPayment {
  const payment = getPayment(sandbox, id);
  if (!from.includes(payment.status)) return payment;
  const moved = { ...payment, challengeUrl: null, ...changes };
  sandbox.db.run(
    'UPDATE payments SET challenge = ?, doc = ? WHERE id = ?',
    moved.challenge ?? null,
    JSON.stringify(moved),
    id,
  );
  return moved;
}

export function createPayment(
  sandbox: Sandbox,
  id: string,
  asked: Pick<Payment, 'holdId' | 'amountMinor' | 'currency'>,
): Payment {
  const hold = getHold(sandbox, asked.holdId);
  if (hold.totalMinor !== asked.amountMinor || hold.currency !== asked.currency)
    throw new AirlineRefusal('amount_mismatch', "The amount is not the hold's total.");
  const payment: Payment = { id, ...asked, status: 'created', challengeUrl: null, declineReason: null };
  sandbox.db.run('INSERT OR IGNORE INTO payments VALUES (?, NULL, ?)', id, JSON.stringify(payment));
  return getPayment(sandbox, id);
}

/** Every card but the test cards above succeeds, and so does every wallet token. No number is kept. */
export function confirmPayment(
  sandbox: Sandbox,
  id: string,
  method: PaymentMethod,
  returnUrl: string,
  ownUrl: string,
): Payment {
  const number = method.kind === 'card' ? method.number : '';
  if (number === CHALLENGED_CARD) {
    const challenge = randomUUID();
    return movePayment(sandbox, id, ['created'], {
      status: 'challenged',
      challenge,
      returnUrl,
      challengeUrl: `${ownUrl}/challenges/${challenge}`,
    });
  }
  const declineReason = DECLINED_CARDS[number] ?? null;
  return movePayment(sandbox, id, ['created'], {
    status: declineReason ? 'declined' : 'succeeded',
    declineReason,
  });
}

export function refundPayment(sandbox: Sandbox, id: string): Payment {
  if (getHold(sandbox, getPayment(sandbox, id).holdId).paymentId === id)
    throw new AirlineRefusal('payment_used', 'The payment has bought something.');
  return movePayment(sandbox, id, ['succeeded'], { status: 'refunded' });
}

export const CHALLENGE_PAGE = `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width"><title>Test bank</title>
<main style="font:18px system-ui;max-width:22em;margin:4em auto"><h1>Test bank</h1><p>Confirm this payment. No money moves.</p>
<form method="post"><button name="answer" value="approve" style="font:inherit;padding:.7em">Approve</button>
<button name="answer" value="fail" style="font:inherit;padding:.7em">Fail</button></form></main></html>`;

/** Ends a 3-D Secure challenge, and gives the address to return to. */
export function answerChallenge(sandbox: Sandbox, challenge: string, approved: boolean): string {
  const outcome = approved
    ? { status: 'succeeded' as const }
    : { status: 'declined' as const, declineReason: 'challenge_failed' as const };
  return (
    movePayment(sandbox, getPayment(sandbox, challenge, 'challenge').id, ['challenged'], outcome).returnUrl ??
    '/'
  );
}
