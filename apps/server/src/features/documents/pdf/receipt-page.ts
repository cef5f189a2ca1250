import { formatDate, formatMoney } from '@airline/domain/format';
import type { Language } from '@airline/domain/language';
import { describeLine, describePaymentMethod } from '@airline/domain/order-words';
import type { Order } from '@airline/domain/order';
import { PASS_WORDS } from '@airline/domain/pass-words';
import { DOCUMENT_WORDS } from '../words.ts';
import { LEFT, MUTED, WIDTH, type Sheet } from './sheet.ts';

const AMOUNT_WIDTH = 120;
const LINE_HEIGHT = 56;

export function drawReceipt(sheet: Sheet, order: Order, language: Language): void {
  const words = { ...PASS_WORDS[language], ...DOCUMENT_WORDS[language] };
  function amountRow(title: string, amountMinor: number, size: number): void {
    sheet.needRoom(LINE_HEIGHT);
    sheet.text(formatMoney(amountMinor, order.currency, language), { size, bold: true, align: 'right' });
    sheet.y = sheet.text(title, { size, bold: true }, LEFT, WIDTH - AMOUNT_WIDTH) + 2;
  }

  sheet.newPage();
  sheet.fields(
    [
      { label: words.date, value: formatDate(order.paidAt ?? order.createdAt, language, 'medium') },
      { label: words.bookingRef, value: order.bookingRef ?? '–' },
      {
        label: words.paidWith,
        value: order.paymentMethod ? describePaymentMethod(order.paymentMethod, language) : '–',
      },
    ],
    13,
  );
  sheet.rule();
  for (const line of order.lines) {
    const { title, detail } = describeLine(line, language);
    amountRow(title, line.priceMinor * line.quantity, 11);
    sheet.y = sheet.text(detail, { size: 10, color: MUTED }, LEFT, WIDTH - AMOUNT_WIDTH) + 12;
  }
  sheet.rule();
  amountRow(words.total, order.totalMinor, 16);
  sheet.y += 24;
  sheet.needRoom(LINE_HEIGHT);
  sheet.fields(
    [
      { label: words.orderNumber, value: order.id },
      { label: words.paymentReference, value: order.paymentIntentId ?? '–' },
    ],
    9,
  );
}
