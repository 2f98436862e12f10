import { build } from 'esbuild';
import { expect, test } from 'vitest';
import { serverBundle } from '../../scripts/serverBundle.mjs';

test("the built command starts without the card's libraries", async () => {
  const { outputs } = (await build({ ...serverBundle, write: false, metafile: true })).metafile;
  const loadedBy = (file) =>
    (outputs[file]?.imports ?? [])
      .filter(({ kind }) => kind === 'import-statement')
      .flatMap(({ path }) => [path, ...loadedBy(path)]);

  expect(loadedBy('server/dist/cli.js')).toContain('fastify');
  for (const library of ['satori', 'fontkit', 'subset-font']) {
    expect(Object.keys(outputs).flatMap(loadedBy)).toContain(library);
    expect(loadedBy('server/dist/cli.js')).not.toContain(library);
  }
});
