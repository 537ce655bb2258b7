#!/usr/bin/env node
import { fileURLToPath } from 'node:url';

import { run } from './cli/run';

// Built, this file is dist/server/cli.mjs, and the web app is dist/web.
void run(process.argv.slice(2), fileURLToPath(new URL('../web', import.meta.url)));
