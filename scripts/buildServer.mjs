import { build } from 'esbuild';
import fs from 'node:fs';
import { serverBundle } from './serverBundle.mjs';

// Chunks are named by their content, so old ones would pile up and be published.
fs.rmSync(serverBundle.outdir, { recursive: true, force: true });
await build(serverBundle);
