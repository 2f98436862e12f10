/** Gives the web build its splash screen and its offline worker's list of files, and compresses it once. */
import fs from 'node:fs';
import path from 'node:path';
import zlib from 'node:zlib';
import { markSvg } from '../core/src/mark.ts';
import { palettes } from '../core/src/palette.ts';
import { filesIn, fingerprint } from './steps.mjs';

const FOLDER = 'mobile/dist/web';
const WORKER = path.join(FOLDER, 'offline-worker.js');

const rewrite = (file, pattern, text) =>
  fs.writeFileSync(file, fs.readFileSync(file, 'utf8').replace(pattern, text));

/** In the page itself, since on one bar of signal the script comes many seconds later. */
function splash(colours) {
  const mark = markSvg({ span: 1, colours, pixels: 120 }).replaceAll('#', '%23');
  return `#root:empty{background:${colours.page} url('data:image/svg+xml,${mark}') center no-repeat}`;
}
rewrite(
  path.join(FOLDER, 'index.html'),
  '</head>',
  `<style>${splash(palettes.dark)}@media (prefers-color-scheme:light){${splash(palettes.light)}}</style></head>`,
);

const built = filesIn(FOLDER);
const kept = built.filter((file) => file !== WORKER);
const files = kept.map((file) => `/app/${path.relative(FOLDER, file).replaceAll(path.sep, '/')}`);
rewrite(
  WORKER,
  /const BUILD = .*/,
  `const BUILD = ${JSON.stringify({ version: fingerprint(kept), files })};`,
);

for (const file of built.filter((name) => /\.(js|css|html|ttf|wasm|json)$/.test(name))) {
  const bytes = fs.readFileSync(file);
  fs.writeFileSync(`${file}.gz`, zlib.gzipSync(bytes));
  fs.writeFileSync(
    `${file}.br`,
    zlib.brotliCompressSync(bytes, { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 10 } }),
  );
}
