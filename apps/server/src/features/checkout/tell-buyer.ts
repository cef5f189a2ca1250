import type { Language } from '@airline/domain/language';
import type { Context } from '../../infra/context.ts';
import { queueMail } from '../accounts/index.ts';
import { notify } from '../alerts/index.ts';
import { tellAccounts } from '../live/index.ts';
import { receiptMail, refundMail } from './order-mail.ts';
import { renderOrder } from './read-orders.ts';
import type { OrderRow } from './tables.ts';

export interface Buyer {
  id: string;
  email: string;
  language: Language;
}

export async function sendReceipt(
  ctx: Context,
  { id, email, language }: Buyer,
  order: OrderRow,
): Promise<void> {
  const content = receiptMail(renderOrder(order), language, ctx.settings.PUBLIC_URL);
  await queueMail(ctx, { ...content, id: `receipt-${order.id}`, to: email, language });
  await tellAccounts(ctx, [id]);
}

export async function tellOfRefund(
  ctx: Context,
  { id, email, language }: Buyer,
  row: OrderRow,
): Promise<void> {
  const order = renderOrder(row);
  await queueMail(ctx, { ...refundMail(order, language), id: `refund-${order.id}`, to: email, language });
  const wordsIn = (each: Language): { title: string; body: string } => {
    const { heading, paragraphs } = refundMail(order, each);
    return { title: heading, body: paragraphs.join(' ') };
  };
  const words = { en: wordsIn('en'), nb: wordsIn('nb') };
  await notify(ctx, [{ userId: id }], { type: 'refund', words, link: `/orders/${order.id}/pay` });
}
