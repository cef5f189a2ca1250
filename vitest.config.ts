import { defaultExclude, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps/server,apps/sandbox,cli,scripts,simulation}/**/*.test.ts'],
    // Several servers need a PostgreSQL server to share.
    exclude: [...defaultExclude, ...(process.env.TEST_DATABASE_URL ? [] : ['**/*.postgres.test.ts'])],
    setupFiles: ['scripts/seed-property-tests.ts'],
    // Test files share a process and its loaded modules; each one starts its own database and servers.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    experimental: { viteModuleRunner: false, nodeLoader: false },
  },
});
