import type { Command } from 'commander';
import {
  dismiss,
  listReports,
  reinstate,
  removeContent,
  type Report,
  suspend,
} from '../features/moderation/review';
import { withServices } from './withServices';

const ACTIONS = [
  ['remove-content <report>', 'delete the post, message or show, or clear the profile', removeContent],
  ['suspend <report>', 'lock its author out, and hide their profile, code and tag', suspend],
  ['dismiss <report>', 'close a report and change nothing', dismiss],
  ['reinstate <handle>', 'lift a suspension', reinstate],
] as const;

/** JSON with every terminal control and direction mark escaped, so that reported text cannot fake a line. */
const quote = (value: unknown) =>
  JSON.stringify(value).replace(
    /[\u007f-\u009f\u2028-\u202e\u2066-\u2069]/g,
    (mark) => `\\u${mark.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

const name = (handle: string | null) => (handle ? `@${handle}` : 'no account');

const describe = (report: Report) =>
  [
    `${report.id}  ${report.createdAt.toISOString()}  ${report.outcome ?? 'open'}`,
    `${report.subject} by ${name(report.author)}, reported by ${name(report.reporter)} for: ${report.reason}`,
    ...(report.details ? [`details: ${quote(report.details)}`] : []),
    `copy: ${quote(report.copy)}`,
  ].join('\n  ');

export function addReportsCommands(program: Command): void {
  const reports = program
    .command('reports')
    .description('list open reports, oldest first, or act on one')
    .option('--all', 'include closed reports')
    .option('--json', 'print a JSON array')
    .action((options: { all?: boolean; json?: boolean }) =>
      withServices(async ({ db }) => {
        const found = await listReports(db, options);
        console.log(options.json ? quote(found) : found.map(describe).join('\n\n') || 'No reports.');
      }),
    );

  for (const [usage, description, act] of ACTIONS) {
    reports
      .command(usage)
      .description(description)
      .action((target: string) => withServices(async (services) => console.log(await act(services, target))));
  }
}
