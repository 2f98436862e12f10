import { type Command, Option } from 'commander';
import { importShows, readShows } from '../features/imports/importShows';
import { importVenues, readVenues } from '../features/imports/importVenues';
import { Report } from '../features/imports/report';
import { type ImportOptions, readSource } from '../features/imports/source';
import { OperatorError } from '../operatorError';
import type { Services } from '../services';
import { withServices } from './withServices';

async function run(options: ImportOptions, work: (services: Services, report: Report) => Promise<void>) {
  const report = new Report((progress) => console.error(`${progress}…`));
  await withServices((services) => work(services, report));
  const { added, updated, unchanged, skipped, venuesAdded } = report;
  for (const { line, cause } of skipped.sort((a, b) => a.line - b.line))
    console.log(`Line ${line}: ${cause}`);
  if (venuesAdded) console.log(`New venues: ${venuesAdded}.`);
  console.log(`${added} added, ${updated} updated, ${unchanged} unchanged, ${skipped.length} skipped.`);
  if (options.dryRun) console.log('This was a dry run: nothing was saved.');
  if (skipped.length && !added && !updated && !unchanged) throw new OperatorError('Every row was skipped.');
}

export function addImportCommands(program: Command): void {
  const group = program.command('import').description('add venues or shows from a file');
  const command = (name: string) =>
    group
      .command(name)
      .argument('<file>')
      .option('--dry-run', 'report what would happen, and save nothing')
      .option(
        '--column <field=header>',
        'read a field from this column; can be repeated',
        (mapping, earlier: string[] = []) => [...earlier, mapping],
      )
      .option('--encoding <name>', "the file's encoding, if it isn't UTF-8");

  // Files are read before the database opens, so that a wrong one is refused at once.
  command('venues')
    .description('from CSV or GeoJSON')
    .action((file: string, options: ImportOptions) => {
      const rows = readVenues(readSource(file, options), { ...options, onHeader: console.log });
      return run(options, ({ db }, report) => importVenues(db, rows, options, report));
    });

  command('shows')
    .description('from CSV or ICS')
    .option('--venue <name-or-id>', 'the venue of shows that name none')
    .option('--city <name-or-id>', 'look for venues only in this city')
    .addOption(new Option('--date-order <order>', 'how to read 03/04/2027').choices(['dmy', 'mdy']))
    .action((file: string, options: ImportOptions) => {
      const rows = readShows(readSource(file, options), { ...options, onHeader: console.log });
      return run(options, (services, report) => importShows(services, rows, options, report));
    });
}
