// Runs one of the checkout's TypeScript scripts, setting up first if need be: node bin/run.js scripts/test.ts
import { launch } from './launch.js';

const [script] = process.argv.splice(2, 1);
await launch(script);
