/** What the operator does with reports. */
import { id as anId } from '@music-social/core';
import type { Db } from '../../db/database';
import { inTransaction } from '../../db/statements';
import { OperatorError } from '../../operatorError';
import type { Services } from '../../services';
import { REMOVE } from './removal';
import type { Outcome } from './tables';

const reports = (db: Db) =>
  db
    .selectFrom('reports')
    .leftJoin('users as reporter', 'reporter.id', 'reporter_id')
    .leftJoin('users as author', 'author.id', 'author_id')
    .select(['reports.id', 'reports.created_at as createdAt', 'subject', 'subject_id as subjectId'])
    .select(['reporter.handle as reporter', 'author.handle as author', 'author_id as authorId'])
    .select(['reason', 'details', 'copy', 'outcome']);

export const listReports = (db: Db, { all = false }) =>
  reports(db)
    .$if(!all, (query) => query.where('outcome', 'is', null))
    .orderBy('reports.created_at')
    .orderBy('reports.id')
    .execute();

export type Report = Awaited<ReturnType<typeof listReports>>[number];

async function requireReport(db: Db, id: string): Promise<Report> {
  const report =
    anId.safeParse(id).success && (await reports(db).where('reports.id', '=', id).executeTakeFirst());
  if (!report) throw new OperatorError(`No report has the ID ${id}.`);
  return report;
}

/** Closes the report, and unless it is dismissed, every open one about the same thing. */
const close = ({ db, clock }: Services, { id, subject, subjectId }: Report, outcome: Outcome) =>
  db
    .updateTable('reports')
    .set({ outcome, closed_at: clock.now() })
    .where((row) => row.and({ subject, subject_id: subjectId }))
    .where((row) =>
      outcome === 'dismissed' ? row('id', '=', id) : row('id', '=', id).or('outcome', 'is', null),
    )
    .execute();

export async function dismiss(services: Services, reportId: string): Promise<string> {
  const report = await requireReport(services.db, reportId);
  if (report.outcome) throw new OperatorError(`That report is already closed, as ${report.outcome}.`);
  await close(services, report, 'dismissed');
  return 'Dismissed.';
}

export async function removeContent(services: Services, reportId: string): Promise<string> {
  const report = await requireReport(services.db, reportId);
  await REMOVE[report.subject](services, report.subjectId);
  // The report is the operator's only record of whom they suspended.
  await close(services, report, report.outcome === 'suspended' ? 'suspended' : 'removed');
  return report.subject === 'member'
    ? `Cleared the profile of @${report.author}.`
    : `Removed the ${report.subject}.`;
}

export async function suspend(services: Services, reportId: string): Promise<string> {
  const { db, clock, events } = services;
  const report = await requireReport(db, reportId);
  const { authorId } = report;
  if (!authorId) throw new OperatorError(`No account is behind that ${report.subject}.`);
  await inTransaction(db, async (trx) => {
    await trx.updateTable('accounts').set({ suspended_at: clock.now() }).where('id', '=', authorId).execute();
    await trx.deleteFrom('sessions').where('account_id', '=', authorId).execute();
  });
  events.endStreams(authorId);
  await close(services, report, 'suspended');
  return `Suspended @${report.author}.`;
}

export async function reinstate({ db }: Services, handle: string): Promise<string> {
  const name = handle.replace(/^@/, '').toLowerCase();
  const account = await db
    .updateTable('accounts')
    .set({ suspended_at: null })
    .where('id', '=', db.selectFrom('users').select('users.id').where('handle', '=', name))
    .where('suspended_at', 'is not', null)
    .returning('id')
    .executeTakeFirst();
  const deleted = await db
    .deleteFrom('suspended_emails')
    .where('handle', '=', name)
    .returning('handle')
    .executeTakeFirst();
  if (!account && !deleted) throw new OperatorError(`No suspended account has the handle ${handle}.`);
  return `@${name} can sign in again.`;
}
