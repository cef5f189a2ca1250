/** Builds what the installed package runs: the Node code bundled into `dist/node`, and the web app. npm calls it as `prepare`. */
import { globSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { projectRoot } from '@airline/config/project-root';
import { build, type Plugin } from 'esbuild';
import { buildWebIfStale } from './build-web.ts';

/** Our own packages are bundled. Everything else is a dependency that npm installs. */
const dependenciesStayOutside: Plugin = {
  name: 'dependencies-stay-outside',
  setup: (bundler) =>
    bundler.onResolve({ filter: /^[^./]/ }, ({ path, kind }) =>
      kind === 'entry-point' || path.startsWith('@airline/') ? null : { path, external: true },
    ),
};

if (!process.env.AIRLINE_SKIP_PACKAGING) {
  const outdir = join(projectRoot, 'dist/node');
  const workers = globSync('apps/server/src/**/*.worker.ts', { cwd: projectRoot });
  rmSync(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: projectRoot,
    entryPoints: {
      main: 'cli/main.ts',
      sandbox: 'apps/sandbox/src/main.ts',
      ...Object.fromEntries(workers.map((path) => [basename(path, '.ts'), path])),
    },
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node24',
    plugins: [dependenciesStayOutside],
    logLevel: 'warning',
  });
  await buildWebIfStale(console.error);
}
