import type { Language } from '@airline/domain/language';
import type { Context } from '../../infra/context.ts';
import type { Download } from '../../infra/http/files.ts';
import { createWorkerPool } from '../../infra/worker-pool.ts';
import { logoPng } from '../wallet/index.ts';
import type * as PdfWorker from './pdf.worker.ts';

export const PDF = 'application/pdf';
const FILE_NAMES = { boardingPass: 'boarding-pass.pdf', ticket: 'ticket.pdf', receipt: 'receipt.pdf' };
/** 30 points at 300 dpi. */
const LOGO_PIXELS = 125;

export type Print = (content: PdfWorker.PdfContent, language: Language) => Promise<Download>;

export function createPrinter(ctx: Context): Print {
  const pool = createWorkerPool<typeof PdfWorker>(new URL('./pdf.worker.ts', import.meta.url));
  ctx.hooks.stopped.on(() => pool.close());
  return async (content, language) => {
    const { brand } = ctx.config;
    const logo = await logoPng(brand, LOGO_PIXELS);
    const pdf = await pool.run('drawPdf', { content, brand, logo, language });
    return { name: FILE_NAMES[content.kind], type: PDF, content: pdf };
  };
}
