#!/usr/bin/env node
import { isCheckout, launch } from './launch.js';

await launch(isCheckout ? 'cli/main.ts' : 'dist/node/main.js');
