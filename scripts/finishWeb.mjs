/** Compresses the web build once, so that the server never has to. */
import fs from 'node:fs';
import zlib from 'node:zlib';
import { filesIn } from './steps.mjs';

for (const file of filesIn('mobile/dist/web').filter((name) => /\.(js|css|html|ttf|wasm|json)$/.test(name))) {
  const bytes = fs.readFileSync(file);
  fs.writeFileSync(`${file}.gz`, zlib.gzipSync(bytes));
  fs.writeFileSync(
    `${file}.br`,
    zlib.brotliCompressSync(bytes, { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } }),
  );
}
