const tests = String.raw`\.test\.tsx?$|^apps/mobile/test/`;

/** @type {import('dependency-cruiser').IConfiguration} */
export default {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'apps-are-apart',
      comment: 'Apps share code through packages and talk over HTTP.',
      severity: 'error',
      from: { path: '^apps/([^/]+)/', pathNot: tests },
      to: { path: '^(apps|testing|cli|bench|simulation)/', pathNot: '^apps/$1/' },
    },
    {
      name: 'packages-know-no-app',
      severity: 'error',
      from: { path: '^packages/', pathNot: tests },
      to: { path: '^(apps|testing|cli)/' },
    },
    {
      name: 'domain-is-pure',
      comment: 'The rules import nothing else of ours, no I/O and no zod.',
      severity: 'error',
      from: { path: '^packages/domain/', pathNot: tests },
      to: { pathNot: '^packages/domain/|node_modules/(bcbp|card-validator|uqr)/' },
    },
    {
      name: 'features-through-their-entry',
      comment: 'A feature reaches another only through its index.ts.',
      severity: 'error',
      from: { path: '^apps/(server|mobile)/src/features/([^/]+)/', pathNot: tests },
      to: {
        path: '^apps/$1/src/features/',
        pathNot: String.raw`^apps/$1/src/features/($2/|[^/]+/index\.ts$)`,
      },
    },
    {
      name: 'foundations-know-no-feature',
      severity: 'error',
      from: { path: '^apps/[^/]+/src/(infra|adapters|ui|data|platform|i18n)/', pathNot: tests },
      to: { path: '^apps/[^/]+/src/features/' },
    },
    {
      name: 'no-zod-in-the-app',
      comment: 'It would add 500 kB.',
      severity: 'error',
      from: { path: '^apps/mobile/src/', pathNot: tests },
      to: { path: 'node_modules/zod/|^packages/(config|airline-contract)/' },
    },
    {
      name: 'everything-resolves',
      severity: 'error',
      from: { path: '^(apps|packages)/[^/]+/src/' },
      to: { couldNotResolve: true },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: String.raw`^apps/[^/]+/(dist|\.expo|public)/` },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'apps/mobile/tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
