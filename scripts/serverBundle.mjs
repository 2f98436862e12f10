/** How the server is bundled with `core`. The published package's dependencies stay outside the bundle. */
import fs from 'node:fs';

const { dependencies } = JSON.parse(fs.readFileSync('package.json', 'utf8'));

/** @type {import('esbuild').BuildOptions} */
export const serverBundle = {
  entryPoints: { cli: 'server/src/cli.ts', lockKeeper: 'server/src/db/lockKeeper.js' },
  outdir: 'server/dist',
  bundle: true,
  // Otherwise the libraries behind a dynamic import, such as the card's, would load at start.
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies),
  banner: { js: '#!/usr/bin/env node' },
};
