/** Lists the web build's files for its offline worker, and compresses them once so that the server never has to. */
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import zlib from 'node:zlib';
import { filesIn } from './steps.mjs';

const FOLDER = 'mobile/dist/web';
const WORKER = path.join(FOLDER, 'offline-worker.js');

const built = filesIn(FOLDER);
const files = built
  .filter((file) => file !== WORKER)
  .map((file) => `/app/${path.relative(FOLDER, file).replaceAll(path.sep, '/')}`);
// The files that change carry a hash in their names.
const version = createHash('sha256').update(files.join()).digest('hex').slice(0, 16);
const worker = fs.readFileSync(WORKER, 'utf8');
fs.writeFileSync(
  WORKER,
  worker.replace(/const BUILD = .*/, `const BUILD = ${JSON.stringify({ version, files })};`),
);

for (const file of built.filter((name) => /\.(js|css|html|ttf|wasm|json)$/.test(name))) {
  const bytes = fs.readFileSync(file);
  fs.writeFileSync(`${file}.gz`, zlib.gzipSync(bytes));
  fs.writeFileSync(
    `${file}.br`,
    zlib.brotliCompressSync(bytes, { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 10 } }),
  );
}
