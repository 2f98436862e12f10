import ICAL from 'ical.js';
import { OperatorError } from '../../operatorError';
import { type Calendar, calendarDates } from './calendarDates';
import { readPoint } from './columns';
import type { Listing, ListingRow } from './listings';
import { Skip } from './report';
import { type ImportOptions, lineFinder, plainText, quoted } from './source';

/** ical.js throws plain errors for malformed values, and only when they are read. */
function orSkip<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    if (error instanceof Skip) throw error;
    throw new Skip(`The event is malformed: ${quoted((error as Error).message)}.`);
  }
}

/** Each component is parsed alone, so that a broken one costs only itself and has a line to report. */
function* components(text: string, name: string) {
  const lineAt = lineFinder(text);
  const starts = Array.from(text.matchAll(new RegExp(`^BEGIN:${name}[ \\t]*$`, 'gim')), ({ index }) => index);
  for (const [place, start] of starts.entries()) {
    const [body = '', after] = text
      .slice(start, starts[place + 1])
      .split(new RegExp(`^END:${name}[ \\t]*$`, 'im'), 2);
    const parse = () =>
      orSkip(() => {
        if (after === undefined) throw new Skip(`The event has no END:${name}.`);
        return ICAL.Component.fromString(`BEGIN:${name}${body.slice(body.indexOf('\n'))}END:${name}`);
      });
    yield { line: lineAt(start), body, parse };
  }
}

function* readable(parts: Iterable<{ parse(): ICAL.Component }>) {
  for (const { parse } of parts) {
    try {
      yield parse();
    } catch {
      // Reported with the event that it affects.
    }
  }
}

/** The field that LOCATION fills, if any. */
function fieldOfLocation(mappings: string[] = []): 'venue' | 'stage' | undefined {
  const mapping = mappings.join().toLowerCase();
  if (!mapping) return 'venue';
  if (mapping === 'stage=location') return 'stage';
  if (mapping === 'venue=') return undefined;
  throw new OperatorError('For a calendar, give either --column stage=location or --column venue=.');
}

export function readShowsIcs(text: string, options: ImportOptions): ListingRow[] {
  if (!/^END:VCALENDAR/im.test(text))
    throw new OperatorError('This calendar is cut short: it has no END:VCALENDAR.');
  const locationField = fieldOfLocation(options.column);
  const events = [...components(text, 'VEVENT')];
  const calendar: Calendar = { zones: new Map(), replaced: new Map() };
  for (const zone of readable(components(text, 'VTIMEZONE'))) {
    calendar.zones.set(String(zone.getFirstPropertyValue('tzid')), new ICAL.Timezone(zone));
  }
  for (const event of readable(events.filter(({ body }) => /^RECURRENCE-ID/im.test(body)))) {
    const uid = String(event.getFirstPropertyValue('uid'));
    calendar.replaced
      .set(uid, calendar.replaced.get(uid) ?? [])
      .get(uid)
      ?.push(...event.getAllProperties('recurrence-id'));
  }

  function readEvent(event: ICAL.Component): Listing {
    const value = (name: string) => String(event.getFirstPropertyValue(name) ?? '');
    const [lat, lng] = value('geo')
      .split(',')
      .filter((part) => part !== 'NaN');
    return {
      artist: plainText(value('summary')),
      ...(locationField && { [locationField]: plainText(value('location').trim().replace(/,?\n/g, ', ')) }),
      point: locationField === 'venue' ? readPoint({ lat, lng }) : undefined,
      uid: value('uid').trim(),
      cancelled: /cancel/i.test(value('status')),
      dates: (zone, now) => orSkip(() => calendarDates(event, calendar, zone, now)),
    };
  }

  return events.map(({ line, parse }) => ({ line, read: () => orSkip(() => readEvent(parse())) }));
}
