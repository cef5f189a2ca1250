import { execFileSync } from 'node:child_process';

/** Once for all workers, which would otherwise each find the build stale. */
export default function build() {
  execFileSync(process.execPath, ['scripts/build-web.ts'], { stdio: 'inherit' });
}
