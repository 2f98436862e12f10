/** Reads a table however a spreadsheet saved it: any usual delimiter, with titles above the header and empty rows. */
import { foldName } from '@music-social/core';
import { CsvError, type Options, parse } from 'csv-parse/sync';
import { OperatorError } from '../../operatorError';
import { locate, type Row, type Vocabulary, withMappings } from './columns';
import { Skip } from './report';
import { plainText, quoted } from './source';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_LINES = 50;
const HEADER_WITHIN_CHARACTERS = 100_000;
const LENIENT: Options = {
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  record_delimiter: '\n',
};

interface TableShape<Field extends string> {
  names: Vocabulary<Field>;
  /** The header needs one field from each group. */
  required: Field[][];
}

function findHeader<Field extends string>(
  text: string,
  { names, required }: TableShape<Field>,
  mappings?: string[],
) {
  const vocabulary = withMappings(names, mappings);
  const lines = text.slice(0, HEADER_WITHIN_CHARACTERS).split('\n', HEADER_WITHIN_LINES);
  const candidates = lines.flatMap((line, index) =>
    DELIMITERS.map((delimiter) => {
      // A header cell can hold a line break, so the record may run on past this line.
      const rest = line.includes('"') ? lines.slice(index).join('\n') : line;
      const [cells = []] = parse(rest, { ...LENIENT, delimiter, to: 1, skip_records_with_error: true });
      const places = locate(vocabulary, cells);
      const missing = required.filter((group) => !group.some((field) => places.has(field)));
      return { linesAbove: index, delimiter, cells, places, missing };
    }),
  );
  const header = candidates.find(({ missing }) => !missing.length);
  if (!header) {
    const closest = candidates.reduce((a, b) => (b.missing.length < a.missing.length ? b : a));
    const fields = closest.missing.map(([field]) => field);
    throw new OperatorError(
      `Found no column for ${fields.join(' or ')}. If this is a CSV file, name the column, as in --column ${fields[0]}=HEADER.`,
    );
  }
  const keys = header.cells.map(foldName);
  const absent = mappings?.find(
    (mapping) => !keys.includes(foldName(mapping.slice(mapping.indexOf('=') + 1))),
  );
  if (absent) throw new OperatorError(`No column matches --column ${quoted(absent)}.`);
  return header;
}

export function readCsv<Field extends string>(
  text: string,
  shape: TableShape<Field>,
  mappings?: string[],
): Row<Field>[] {
  const { linesAbove, delimiter, cells: header, places } = findHeader(text, shape, mappings);
  const headerKey = header.join();
  const rows: Row<Field>[] = [];
  let nextLine = linesAbove + 1;

  function take(cells: string[], lastLine: number) {
    const line = nextLine;
    nextLine = linesAbove + lastLine + 1;
    if (cells.every((cell) => !cell.trim()) || cells.join() === headerKey) return;
    const read = () => {
      if (cells.slice(header.length).some((cell) => cell.trim())) {
        throw new Skip(
          `The row has more cells than the header. Put quotes around a cell that holds ${quoted(delimiter)}.`,
        );
      }
      const fields = [...places].map(([field, place]) => [field, plainText(cells[place] ?? '')]);
      return Object.fromEntries(fields) as Partial<Record<Field, string>>;
    };
    rows.push({ line, read });
  }

  try {
    const table = text.replace(new RegExp(`^(?:[^\\n]*\\n){${linesAbove}}`), '');
    parse(table, { ...LENIENT, delimiter, on_record: (cells, { lines }) => void take(cells, lines) });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new OperatorError(`A quote that opens on line ${nextLine} is never closed. Nothing was imported.`);
  }
  return rows;
}
