/** Reads a table however a spreadsheet saved it: any usual delimiter, with titles above the header and empty rows. */
import { CsvError, type Options, parse } from 'csv-parse/sync';
import { OperatorError } from '../../operatorError';
import { locate, requireMapped, type Row, type Vocabulary, withMappings } from './columns';
import { Skip } from './report';
import { type ImportOptions, limitRows, plainText, quoted } from './source';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_LINES = 50;
const HEADER_WITHIN_CHARACTERS = 100_000;
const LENIENT: Options = {
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  record_delimiter: '\n',
};

// What a spreadsheet saves for a formula that failed, as it takes a name such as `+Live+` to be.
const FORMULA_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|ERROR)!)$/;

function readCell(cell: string): string {
  const text = plainText(cell);
  if (FORMULA_ERROR.test(text)) throw new Skip(`A cell holds the spreadsheet error ${text}.`);
  return text;
}

/** `52,51,13,44` fills four cells, which spare columns would take in without a sign. */
function hasSplitCoordinates(cells: string[], places: ReadonlyMap<string, number>): boolean {
  const first = Math.min(places.get('lat') ?? Infinity, places.get('lng') ?? Infinity);
  return /^-?\d+,\d{2,},-?\d+,\d{2,}$/.test(cells.slice(first, first + 4).join());
}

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
  requireMapped(header.cells, mappings);
  return header;
}

function describeColumns(header: string[], places: Map<string, number>): string {
  const read = [...places].map(([field, place]) => `${field} from ${quoted(header[place] ?? '')}`);
  const used = new Set(places.values());
  const unread = header.filter((name, place) => name.trim() && !used.has(place)).map(quoted);
  return `Reading ${read.join(', ')}.${unread.length ? ` Not reading ${unread.join(', ')}.` : ''}`;
}

export function readCsv<Field extends string>(
  text: string,
  shape: TableShape<Field>,
  { column, onHeader }: ImportOptions,
): { rows: Row<Field>[]; headers: Partial<Record<Field, string>> } {
  const { linesAbove, delimiter, cells: header, places } = findHeader(text, shape, column);
  onHeader?.(describeColumns(header, places));
  const fieldsOf = (cells: string[]) =>
    Object.fromEntries([...places].map(([field, place]) => [field, readCell(cells[place] ?? '')])) as Partial<
      Record<Field, string>
    >;
  let lines: string[] | undefined;
  const headerKey = header.join();
  const rows: Row<Field>[] = [];
  let nextLine = linesAbove + 1;

  function take(cells: string[], lastLine: number) {
    const line = nextLine;
    // Read leniently, a quote left open takes in every row down to the next quote. Read strictly, it throws.
    if (cells.some((cell) => cell.startsWith('"') && cell.includes('\n'))) {
      lines ??= text.split('\n');
      parse(lines.slice(line - 1, linesAbove + lastLine).join('\n'), { delimiter, trim: true });
    }
    nextLine = linesAbove + lastLine + 1;
    if (cells.every((cell) => !cell.trim()) || cells.join() === headerKey) return;
    const read = () => {
      if (cells.slice(header.length).some((cell) => cell.trim())) {
        throw new Skip(
          `The row has more cells than the header. Put quotes around a cell that holds ${quoted(delimiter)}.`,
        );
      }
      if (delimiter === ',' && hasSplitCoordinates(cells, places))
        throw new Skip('The coordinates seem to have decimal commas. Put quotes around each, or use points.');
      return fieldsOf(cells);
    };
    limitRows(rows.push({ line, read }));
  }

  try {
    const table = text.replace(new RegExp(`^(?:[^\\n]*\\n){${linesAbove}}`), '');
    parse(table, { ...LENIENT, delimiter, on_record: (cells, done) => void take(cells, done.lines) });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new OperatorError(`A quote that opens on line ${nextLine} is never closed. Nothing was imported.`);
  }
  return { rows, headers: fieldsOf(header) };
}
