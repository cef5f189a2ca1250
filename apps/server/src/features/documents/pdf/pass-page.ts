import type { Language } from '@airline/domain/language';
import { clockOnFlightDay, passFace, type RouteEnd } from '@airline/domain/pass-face';
import { PASS_WORDS } from '@airline/domain/pass-words';
import type { Pass } from '@airline/domain/pass';
import { modulesPath } from '@airline/domain/qr-code';
import bwip from 'bwip-js/node';
import { DOCUMENT_WORDS } from '../words.ts';
import { LEFT, MUTED, WIDTH, type Sheet } from './sheet.ts';

/** 0.42 mm, a whole number of dots at 300 and 600 dpi. IATA asks for 0.25 mm or more. */
const MODULE = 1.2;
const ROW_HEIGHT = 3 * MODULE;

function drawPdf417(sheet: Sheet, text: string): void {
  const [symbol] = bwip.raw('pdf417', text, 'columns=7 eclevel=5');
  if (!symbol || !('pixs' in symbol)) throw new Error('The barcode library drew no PDF417 symbol.');
  const { pixs, pixx } = symbol;
  const rows = Array.from({ length: pixs.length / pixx }, (_, row) =>
    pixs.slice(row * pixx, (row + 1) * pixx),
  );
  sheet.pdf.save().translate(LEFT + (WIDTH - pixx * MODULE) / 2, sheet.y);
  sheet.pdf.scale(MODULE, ROW_HEIGHT).path(modulesPath(rows)).fill('#000').restore();
  sheet.y += rows.length * ROW_HEIGHT;
}

export function drawRoute(sheet: Sheet, origin: RouteEnd, destination: RouteEnd, size: number): void {
  const bothEnds = (text: (end: RouteEnd) => string, style: { size: number; bold?: boolean }): number =>
    Math.max(
      sheet.text(text(origin), style, LEFT, WIDTH / 2),
      sheet.text(text(destination), { ...style, align: 'right' }, LEFT + WIDTH / 2, WIDTH / 2),
    );
  const middle = sheet.y + size * 0.6;
  const [from, to] = [LEFT + size * 3, LEFT + WIDTH - size * 3];
  sheet.pdf.moveTo(from, middle).lineTo(to, middle);
  sheet.pdf
    .moveTo(to - 6, middle - 4)
    .lineTo(to, middle)
    .lineTo(to - 6, middle + 4);
  sheet.pdf.lineWidth(1).stroke(MUTED);
  sheet.y = bothEnds((end) => end.code, { size, bold: true });
  sheet.y = bothEnds((end) => `${end.city}  ${end.time}`, { size: 12 }) + 16;
}

/** A page to each pass, because each passenger holds their own at security. */
export function drawPass(sheet: Sheet, pass: Pass, language: Language): void {
  const face = passFace(pass, language);
  const words = { ...PASS_WORDS[language], ...DOCUMENT_WORDS[language] };
  sheet.newPage();
  sheet.fields([face.passenger], 20);
  sheet.rule();
  drawRoute(sheet, face.origin, face.destination, 30);
  sheet.fields([face.gate, face.seat, face.boarding], 32);
  sheet.fields([face.flight, face.date, face.terminal], 13);
  sheet.fields([face.bookingRef, face.sequence, face.checkedBags], 13);
  if (face.operatedBy) sheet.fields([face.operatedBy], 13);
  sheet.rule();
  sheet.y += 10;
  drawPdf417(sheet, pass.document.barcodeData);
  sheet.y += 12;
  if (face.fastTrack)
    sheet.paragraph(face.fastTrack.toUpperCase(), { size: 14, bold: true, align: 'center' });
  sheet.y += 12;
  sheet.rule();
  sheet.fields(
    [
      { label: words.bagDrop, value: clockOnFlightDay(pass.segment, pass.segment.bagDropClosesAt) },
      { label: words.departure, value: face.origin.time },
      { label: words.arrival, value: face.destination.time },
    ],
    13,
  );
  sheet.paragraph(`${words.localTimes} ${words.checkTheScreens}`, { size: 10, color: MUTED });
}
