import type { Language } from '@airline/domain/language';
import type { Context } from '../../infra/context.ts';
import { queueMail } from '../accounts/index.ts';
import { receiptMail, refundMail } from './order-mail.ts';
import { renderOrder } from './read-orders.ts';
import type { OrderRow } from './tables.ts';

export interface Buyer {
  id: string;
  email: string;
  language: Language;
}

export async function sendReceipt(ctx: Context, { email, language }: Buyer, order: OrderRow): Promise<void> {
  const content = receiptMail(renderOrder(order), language, ctx.settings.PUBLIC_URL);
  await queueMail(ctx, { ...content, id: `receipt-${order.id}`, to: email, language });
}

export async function tellOfRefund(ctx: Context, { email, language }: Buyer, order: OrderRow): Promise<void> {
  const content = refundMail(renderOrder(order), language);
  await queueMail(ctx, { ...content, id: `refund-${order.id}`, to: email, language });
}
