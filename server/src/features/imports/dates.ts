/** Reads dates and times as listings and spreadsheets write them, and never guesses between day and month. */
import { DateTime } from 'luxon';
import { OperatorError } from '../../operatorError';
import { Skip } from './report';
import { type ImportOptions, quoted } from './source';

type DateOrder = ImportOptions['dateOrder'];

export interface Reading {
  /** `2027-04-03` */
  date?: string;
  /** `20:00:00` */
  time?: string;
  /** `Z` or `+02:00` */
  offset?: string;
}

const LONGEST = 100;
const WEEKDAY = /\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b\.?/gi;
const YEAR_LAST = /(?<![\d:./-])(\d\d?)([./-]) ?(\d\d?)\2 ?(\d{4}|\d\d)(?![\d:])/;
const TIME =
  /(?:^|[\sT])(?<hour>\d\d?)(?:(?:[:.h](?<minute>\d\d)(?::(?<second>\d\d)(?:[.,]\d+)?)?|h)(?: ?(?<half>[ap])\.?m?\.?)?| ?(?<bareHalf>[ap])\.?m\.?)(?: uhr)? ?(?<zone>z|utc|gmt)? ?(?<shift>[+-]\d\d(?::?\d\d)?)?$/i;
const CLOCK = String.raw`\d\d?[:.h]\d\d|\d\d?(?:[:.]\d\d)? ?[ap]\.?m\.?`;
const RANGE = new RegExp(`^(${CLOCK}) ?(?:[-–—]|to) ?(${CLOCK})$`, 'i');
const DATE_FORMATS = [
  'yyyy M d',
  'yyyyMMdd',
  ...['MMM', 'MMMM'].flatMap((month) => [`${month} d yy`, `d ${month} yy`, `yyyy ${month} d`]),
].map((format) => DateTime.buildFormatParser(format, { locale: 'en-US' }));
// Spreadsheets count days from here when a date cell loses its format.
const SPREADSHEET_EPOCH = DateTime.utc(1899, 12, 30);

/** One date that can be read only one way settles the whole file. Dots mean day first unless the file says otherwise. */
export function settleDateOrder(cells: { line: number; text: string }[]): DateOrder {
  const dates = cells.flatMap(({ line, text }) => {
    const [date, first, mark, second, year = ''] = YEAR_LAST.exec(text.slice(0, LONGEST)) ?? [];
    return date
      ? [
          {
            where: `${quoted(date)} on line ${line}`,
            first: Number(first),
            second: Number(second),
            mark,
            year,
          },
        ]
      : [];
  });
  const isDayAndMonth = (day: number, month: number) => day > 12 && day <= 31 && month <= 12;
  const dayFirst = dates.find(({ first, second }) => isDayAndMonth(first, second));
  const monthFirst = dates.find(({ first, second }) => isDayAndMonth(second, first));
  const fix = 'Add --date-order dmy or --date-order mdy.';
  const yearUnclear = dates.find(({ mark, year }) => mark === '-' && year.length === 2);
  if (yearUnclear)
    throw new OperatorError(
      `The date ${yearUnclear.where} may begin with its year. If so, write the year in full. If not, ${fix.toLowerCase()}`,
    );
  if (dayFirst && monthFirst) {
    throw new OperatorError(
      `${dayFirst.where} has the day first, but ${monthFirst.where} has the month first. ${fix}`,
    );
  }
  if (monthFirst) return 'mdy';
  const open = !dayFirst && dates.find(({ first, second, mark }) => first !== second && mark !== '.');
  if (open) {
    throw new OperatorError(
      `The date ${open.where} is ambiguous: nothing in the file says whether the day or the month comes first. ${fix}`,
    );
  }
  return 'dmy';
}

/**
 * The times, such as `8:00`, that may have lost their PM. There are none once a time such as `20:00` or
 * `08:00` shows that the file's clock has 24 hours.
 */
export function doubtfulTimes(cells: string[]): Set<string> {
  const bare = cells.filter((text) => /^\d\d?[:.]\d\d$/.test(text));
  const has24Hours = cells.some((text) => /^(0\d?|1[3-9]|2\d)[:.]\d\d$|(^|[ T])(1[3-9]|2\d):\d\d/.test(text));
  const has12Hours = cells.some((text) => /^\d[:.]\d\d$|\d ?[ap]\.?m\.?$/i.test(text));
  return new Set(has12Hours && !has24Hours ? bare : []);
}

/** The two times of a cell such as `8pm – 11pm`, or nothing. */
export const splitRange = (cell: string): string[] => RANGE.exec(cell)?.slice(1) ?? [];

function readDate(text: string, order: DateOrder): string | null {
  const words = text
    .replace(YEAR_LAST, (_, first, _mark, second, year: string) => {
      const fullYear = year.length === 4 ? year : DateTime.fromFormat(year, 'yy').year;
      return order === 'mdy' ? `${fullYear} ${first} ${second}` : `${fullYear} ${second} ${first}`;
    })
    .replace(/(?<=\d)(st|nd|rd|th)\b|\bof\b|(?<=\bsep)t\b/gi, '')
    .replace(/[\s./–-]+/g, ' ')
    .trim();
  for (const parser of DATE_FORMATS) {
    const date = DateTime.fromFormatParser(words, parser, { locale: 'en-US', zone: 'utc' });
    if (date.isValid) return date.toISODate();
  }
  return null;
}

function readTime({
  hour,
  minute = '00',
  second = '00',
  half,
  bareHalf,
}: Record<string, string | undefined>) {
  const meridiem = (half ?? bareHalf)?.toLowerCase();
  const hours = meridiem ? (Number(hour) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hour);
  const valid = Number(hour) <= (meridiem === 'a' ? 12 : 23) && minute < '60' && second < '60';
  const time = `${String(hours).padStart(2, '0')}:${minute}:${second}`;
  return valid || time === '24:00:00' ? time : null;
}

function readSerial(days: number): Reading {
  const moment = SPREADSHEET_EPOCH.plus({ minutes: Math.round(days * 24 * 60) });
  return {
    date: days >= 1 ? moment.toFormat('yyyy-MM-dd') : undefined,
    time: moment.toFormat('HH:mm:ss'),
  };
}

/** A cell may hold a date, a time, or both. */
export function readDateTime(cell: string | undefined, order: DateOrder): Reading {
  if (!cell || /^(tb[acd]|n\/a|-)$/i.test(cell)) return {};
  const unreadable = () =>
    new Skip(`Can't read ${quoted(cell)} as a date or time. Write it like 2027-04-03 20:00.`);
  if (cell.length > LONGEST) throw unreadable();
  if (/^(\d{5}([.,]\d+)?|0[.,]\d{3,})$/.test(cell)) return readSerial(Number(cell.replace(',', '.')));
  const text = cell
    .normalize('NFKC')
    .replace(/^(\d{8}T\d\d)(\d\d)(\d\d)/, '$1:$2:$3')
    .replace(WEEKDAY, ' ')
    .replace(/\bnoon\b/i, '12:00')
    .replace(/\bmidnight\b/i, '24:00')
    .replace(/\bat\b|[@,]/gi, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  const clock = TIME.exec(text);
  const dateText = text.slice(0, clock?.index);
  const date = dateText ? readDate(dateText, order) : undefined;
  const time = clock?.groups && readTime(clock.groups);
  if (date === null || time === null || (!date && !time)) throw unreadable();
  const { zone, shift } = clock?.groups ?? {};
  // `2027-04-03 22:00-02:00` may be a range. Programs that mean an offset also write a T or seconds.
  if (shift && !zone && !/^\d{4}-?\d\d-?\d\d(T| \d\d?:\d\d(:| ?\+))/i.test(text)) throw unreadable();
  const offset = shift ? `${shift.slice(0, 3)}:${shift.length > 3 ? shift.slice(-2) : '00'}` : zone && 'Z';
  if (offset && offset !== 'Z' && Math.abs(parseInt(offset)) > 14) throw unreadable();
  return { date, time, offset };
}
