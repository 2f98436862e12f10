/** Bundles the server with `core`. The published package's dependencies stay outside the bundle. */
import { build } from 'esbuild';
import fs from 'node:fs';

const { dependencies } = JSON.parse(fs.readFileSync('package.json', 'utf8'));

await build({
  entryPoints: { cli: 'server/src/cli.ts', lockKeeper: 'server/src/db/lockKeeper.js' },
  outdir: 'server/dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies),
  banner: { js: '#!/usr/bin/env node' },
});
