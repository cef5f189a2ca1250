import { createHash } from 'node:crypto';
import { existsSync, globSync } from 'node:fs';
import { copyFile, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { projectRoot } from '@airline/config/project-root';
import { mobileRoot, runExpo } from './expo-cli.ts';

const output = join(projectRoot, 'dist/web');
const STAMP = '.sources';

/** Trades a tenth more bytes for a build that is seconds shorter. */
const quick = Boolean(process.env.QUICK_BUILD);

/** The brand is not among these: the server applies it when it serves the page. */
const SOURCES = [
  'apps/mobile/{src,public}/**/*.*',
  'apps/mobile/*.{js,ts,json}',
  'packages/domain/src/*.ts',
  'scripts/build-web.ts',
  'package-lock.json',
];

async function hashOfSources(): Promise<string> {
  const hash = createHash('sha256').update(String(quick));
  const paths = globSync(SOURCES, { cwd: projectRoot }).filter((path) => !/\.(test|cases)\.tsx?$/.test(path));
  const contents = await Promise.all(paths.sort().map((path) => readFile(join(projectRoot, path))));
  contents.forEach((content, at) => hash.update(`${paths[at]}\0`).update(content));
  return hash.digest('hex');
}

async function addScannerEngine(folder: string): Promise<void> {
  const engine = createRequire(join(mobileRoot, 'package.json')).resolve(
    'zxing-wasm/reader/zxing_reader.wasm',
  );
  await mkdir(join(folder, 'scanner'));
  await copyFile(engine, join(folder, 'scanner', basename(engine)));
}

async function addServiceWorker(folder: string): Promise<void> {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['_expo/**/*.{js,css}'],
    // The server draws these from the brand, and fills in their revision.
    additionalManifestEntries: ['index.html', 'icons/mark.svg'].map((url) => ({
      url,
      revision: '%PAGE_REVISION%',
    })),
    dontCacheBustURLsMatching: /^_expo\//,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: 'index.html',
    navigateFallbackDenylist: [/^\/(v1|shared|docs|healthz|livez|\.well-known)\b/, /^[^?]*\.\w+(\?|$)/],
    importScripts: existsSync(join(folder, 'push-worker.js')) ? ['push-worker.js'] : [],
    // An update waits until the app is closed, because an open page still loads parts of its own build.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: join(folder, 'sw.js'),
  });
  if (warnings.length > 0) throw new Error(`The service worker is incomplete: ${warnings.join(' ')}`);
}

async function precompress(path: string): Promise<void> {
  const content = await readFile(path);
  const params = { [constants.BROTLI_PARAM_QUALITY]: quick ? 4 : 11 };
  await Promise.all([
    promisify(brotliCompress)(content, { params }).then((bytes) => writeFile(`${path}.br`, bytes)),
    promisify(gzip)(content).then((bytes) => writeFile(`${path}.gz`, bytes)),
  ]);
}

/** Builds the web app into `dist/web`, unless what is there was built from the same sources. */
export async function buildWebIfStale(report: (line: string) => void): Promise<void> {
  const sources = await hashOfSources();
  if ((await readFile(join(output, STAMP), 'utf8').catch(() => null)) === sources) return;

  // Built aside and moved into place, so that an interrupted build is never served.
  const draft = `${output}-${process.pid}`;
  try {
    report('Bundling the web app. The first time takes a minute or two.');
    await runExpo(['export', '--platform', 'web', '--output-dir', draft]);
    report('Compressing the web app and preparing it for offline use.');
    await addScannerEngine(draft);
    await rm(join(draft, 'metadata.json'), { force: true });
    const large = globSync(['_expo/**/*.{js,css}', 'scanner/*.wasm'], { cwd: draft });
    await Promise.all([addServiceWorker(draft), ...large.map((path) => precompress(join(draft, path)))]);
    await writeFile(join(draft, STAMP), sources);
    await rm(output, { recursive: true, force: true });
    await rename(draft, output);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}

if (import.meta.main) await buildWebIfStale(console.log);
