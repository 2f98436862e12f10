/** Reads an operator's file, and holds what every format shares. */
import { decodeHTMLStrict } from 'entities';
import fs from 'node:fs';
import { stripVTControlCharacters } from 'node:util';
import { OperatorError } from '../../operatorError';

const MAX_FILE_BYTES = 100_000_000;
const MAX_ROWS = 500_000;

export interface ImportOptions {
  dryRun?: boolean;
  encoding?: string;
  /** Each is `field=Header`. */
  column?: string[];
  dateOrder?: 'dmy' | 'mdy';
  venue?: string;
  city?: string;
  /** Hears how a table's columns were understood, which is the only sign of a header that was misread. */
  onHeader?: (account: string) => void;
}

export interface Source {
  format: 'csv' | 'ics' | 'geojson';
  text: string;
}

function readBytes(file: string): Buffer {
  const stats = fs.statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new OperatorError(`There is no file at ${file}.`);
  if (stats.size > MAX_FILE_BYTES)
    throw new OperatorError(`${file} is over 100 MB. Split it into smaller files.`);
  if (!stats.size) throw new OperatorError(`${file} is empty. Give a CSV, ICS or GeoJSON file.`);
  return fs.readFileSync(file);
}

/** Call as rows are gathered, so that a file with too many is refused before they fill the memory. */
export function limitRows(count: number): void {
  if (count <= MAX_ROWS) return;
  throw new OperatorError(
    `This file has over ${MAX_ROWS.toLocaleString('en')} rows or dates. Split it into smaller files.`,
  );
}

function decode(bytes: Buffer, encoding: string): string {
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    // Unless it is streaming, Node reads windows-1252 as Latin-1, which has no ’, – or €.
    return decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch {
    throw new OperatorError(
      `Can't read this file as ${encoding} text. Save it as UTF-8 CSV, ICS or GeoJSON, or name its encoding, ` +
        'as in --encoding windows-1252 or --encoding utf-16le.',
    );
  }
}

export function readSource(file: string, { encoding = 'UTF-8' }: ImportOptions): Source {
  // A file saved from a terminal has colour codes, whose semicolons would also split a cell.
  const text = stripVTControlCharacters(decode(readBytes(file), encoding)).replace(/\r+\n?/g, '\n');
  if (/^\s*BEGIN:VCALENDAR/i.test(text)) return { format: 'ics', text };
  return { format: /^\s*(\[\s*)?\{/.test(text) ? 'geojson' : 'csv', text };
}

// Only real tags go, so that a name such as `<3` or `<code>` survives.
const MARKUP = /<\/?(?:a|b|i|u|em|strong|span|small)(?:\s[^<>]*)?>/gi;

// Invisible, and able to turn the rest of a line around. Joiners stay, since scripts and emoji need them.
const LAYOUT_CONTROLS = /[\u00ad\u200b\u202a-\u202e\u2066-\u2069\ufeff]/g;

/** Feeds carry tags, entities that are often escaped twice, and control codes in JSON's or HTML's escapes. */
export const plainText = (text: string): string =>
  stripVTControlCharacters(decodeHTMLStrict(decodeHTMLStrict(text.replace(MARKUP, ''))))
    .replace(LAYOUT_CONTROLS, '')
    .replace(/(?:<br ?\/?>|[\s\p{Cc}])+/giu, ' ')
    .trim();

/** A file's text inside a message: short, and with no control characters for the terminal to obey. */
export const quoted = (text: string): string => `"${text.slice(0, 80).replace(/\p{Cc}/gu, ' ')}"`;

/** Gives the line of each position. Ask in rising order. */
export function lineFinder(text: string): (position: number) => number {
  let line = 1;
  let lineEnd = text.indexOf('\n');
  return (position) => {
    for (; lineEnd >= 0 && lineEnd < position; line++) lineEnd = text.indexOf('\n', lineEnd + 1);
    return line;
  };
}
