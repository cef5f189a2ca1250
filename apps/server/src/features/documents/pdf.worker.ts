import type { Order } from '@airline/domain/order';
import { PASS_WORDS } from '@airline/domain/pass-words';
import type { Pass } from '@airline/domain/pass';
import type { Itinerary } from '@airline/domain/trip';
import { DOCUMENT_WORDS } from './words.ts';
import { drawPass } from './pdf/pass-page.ts';
import { drawReceipt } from './pdf/receipt-page.ts';
import { Sheet, type Stationery } from './pdf/sheet.ts';
import { drawTicket } from './pdf/ticket-page.ts';

export type PdfContent =
  | { kind: 'boardingPass'; passes: Pass[] }
  | { kind: 'ticket'; trip: Itinerary; passengers: Itinerary['passengers'] }
  | { kind: 'receipt'; order: Order };

export function drawPdf({ content, ...stationery }: Stationery & { content: PdfContent }): Promise<Buffer> {
  const { language } = stationery;
  const sheet = new Sheet(stationery, { ...PASS_WORDS[language], ...DOCUMENT_WORDS[language] }[content.kind]);
  switch (content.kind) {
    case 'boardingPass':
      for (const pass of content.passes) drawPass(sheet, pass, language);
      break;
    case 'ticket':
      for (const passenger of content.passengers) drawTicket(sheet, content.trip, passenger, language);
      break;
    case 'receipt':
      drawReceipt(sheet, content.order, language);
  }
  return sheet.finish();
}
