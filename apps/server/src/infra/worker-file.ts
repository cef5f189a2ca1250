import { fileURLToPath } from 'node:url';

/**
 * The file for a worker thread: `workerFile(new URL('./sign.worker.ts', import.meta.url))`.
 * In the installed package all code is bundled side by side, as JavaScript.
 */
export function workerFile(source: URL): string {
  const path = fileURLToPath(source);
  return import.meta.filename.endsWith('.ts') ? path : path.replace(/\.ts$/, '.js');
}
