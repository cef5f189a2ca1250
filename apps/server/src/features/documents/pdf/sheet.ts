import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import type { Brand } from '@airline/domain/airline';
import type { Language } from '@airline/domain/language';
import type { PassField } from '@airline/domain/pass-face';
import PDFDocument from 'pdfkit';

export interface Stationery {
  brand: Brand;
  logo: Uint8Array;
  language: Language;
}

interface TextStyle {
  size?: number;
  bold?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

/** A4 is the narrower paper and US Letter the shorter, so nothing is drawn outside what both hold. */
export const LEFT = 48;
export const WIDTH = 499;
const BOTTOM = 720;
const BAND = { top: 44, height: 56, padding: 18 };
const INK = '#101828';
export const MUTED = '#55627a';
export const ALARM = '#b42318';

/** The fonts built into PDF have no Greek, no Cyrillic and only part of Latin. */
const font = (name: string): string =>
  createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);

/** Branded pages that are written from top to bottom. */
export class Sheet {
  readonly pdf: PDFKit.PDFDocument;
  /** Where the next thing goes. */
  y = 0;
  readonly #stationery: Stationery;
  readonly #title: string;

  constructor(stationery: Stationery, title: string) {
    this.#stationery = stationery;
    this.#title = title;
    this.pdf = new PDFDocument({
      size: 'A4',
      margin: 0,
      autoFirstPage: false,
      font: font('DejaVuSansCondensed'),
      lang: stationery.language,
      displayTitle: true,
      info: { Title: title, Author: stationery.brand.name },
    });
    this.pdf.registerFont('regular', font('DejaVuSansCondensed'));
    this.pdf.registerFont('bold', font('DejaVuSansCondensed-Bold'));
  }

  newPage(): void {
    const { brand, logo } = this.#stationery;
    const { top, height, padding } = BAND;
    this.pdf.addPage().roundedRect(LEFT, top, WIDTH, height, 10).fill(brand.colors.primary);
    this.pdf.image(
      `data:image/png;base64,${Buffer.from(logo).toString('base64')}`,
      LEFT + padding,
      top + 13,
      {
        fit: [30, 30],
        valign: 'center',
      },
    );
    this.y = top + 19;
    this.text(brand.name, { size: 15, bold: true, color: '#fff' }, LEFT + padding + 40, WIDTH / 2);
    this.text(this.#title, { size: 15, color: '#fff', align: 'right' }, LEFT, WIDTH - padding);
    this.y = BOTTOM + 24;
    const { phone, email } = brand.contact;
    this.text([brand.name, phone, email].join('  ·  '), { size: 9, color: MUTED, align: 'center' });
    this.y = top + height + 24;
  }

  /** Starts a new page unless this much still fits. */
  needRoom(height: number): void {
    if (this.y + height > BOTTOM) this.newPage();
  }

  /** Writes at the current height without moving on, and gives the height at which the text ends. */
  text(text: string, style: TextStyle = {}, x: number = LEFT, width: number = WIDTH): number {
    const { size = 11, bold = false, color = INK, align = 'left' } = style;
    this.pdf.font(bold ? 'bold' : 'regular').fontSize(size);
    // Ligatures would turn "ff" in a name into one letter for whoever searches or copies it.
    this.pdf.fillColor(color).text(text, x, this.y, { width, align, features: { liga: false } as never });
    return this.pdf.y;
  }

  paragraph(text: string, style: TextStyle = {}): void {
    this.y = this.text(text, style) + 6;
  }

  /** Labelled values side by side, in `columns` equal columns. */
  fields(fields: PassField[], size: number, columns: number = fields.length): void {
    const width = WIDTH / columns;
    const column = (at: number): [number, number] => [LEFT + at * width, width - 8];
    const label = ({ label }: PassField, at: number): number =>
      this.text(label.toUpperCase(), { size: 8, color: MUTED }, ...column(at));
    const value = ({ value }: PassField, at: number): number =>
      this.text(value, { size, bold: true }, ...column(at));
    this.y = Math.max(...fields.map(label)) + 3;
    this.y = Math.max(...fields.map(value)) + 14;
  }

  rule(): void {
    this.pdf.moveTo(LEFT, this.y).lineTo(LEFT + WIDTH, this.y);
    this.pdf.lineWidth(0.75).stroke('#d0d7e2');
    this.y += 14;
  }

  finish(): Promise<Buffer> {
    this.pdf.end();
    return buffer(this.pdf);
  }
}
