import fs from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import type { z } from 'zod';
import { OperatorError } from '../operatorError';

const MAX_LINE_LENGTH = 256 * 1024 * 1024;

export const damaged = () =>
  new OperatorError('That file is cut off, damaged or not a backup. Nothing was restored.');

/** Ends without an error only if gzip's checksum holds for the whole file. */
export async function* readLines(file: string): AsyncGenerator<string, void> {
  // The loop below meets any error of the pipeline.
  const text = pipeline(fs.createReadStream(file), createGunzip(), () => undefined).setEncoding('utf8');
  let unfinished = '';
  try {
    for await (const chunk of text as AsyncIterable<string>) {
      const [first, ...rest] = chunk.split('\n');
      const lines = [unfinished + first, ...rest];
      unfinished = lines.pop() ?? '';
      if (unfinished.length > MAX_LINE_LENGTH) throw damaged();
      yield* lines;
    }
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code?.startsWith('Z_') ? damaged() : error;
  }
  if (unfinished) throw damaged();
}

export function parseLine<Schema extends z.ZodType>(line: string | void, schema: Schema): z.output<Schema> {
  try {
    return schema.parse(JSON.parse(line ?? ''));
  } catch {
    throw damaged();
  }
}
