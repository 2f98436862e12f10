import { DAY, ReportInput, ReportReceipt } from '@music-social/core';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../db/database';
import { inTransaction } from '../../db/statements';
import { idInUse, notFound } from '../../http/errors';
import { spend } from '../../http/rateLimit';
import type { Routes } from '../../http/routes';
import { holdMember } from '../account/holdMember';
import { GATHER } from './evidence';

const REPORTS = { name: 'reports', max: 100, per: DAY };

const findReport = (db: Db, id: string) =>
  db.selectFrom('reports').select('reporter_id').where('id', '=', id).executeTakeFirst();

async function fileReport(trx: Db, reporterId: string, input: ReportInput & { id: string }, now: Date) {
  const { id, subject, subjectId, reason, details } = input;
  await holdMember(trx, reporterId);
  if (!(await findReport(trx, id))) {
    const evidence = await GATHER[subject](trx, reporterId, subjectId, now);
    if (!evidence) throw notFound(subject);
    await trx
      .insertInto('reports')
      .values({
        id,
        reporter_id: reporterId,
        subject,
        subject_id: subjectId,
        author_id: evidence.authorId,
        reason,
        details: details || null,
        copy: evidence.copy,
        created_at: now,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .execute();
  }
  if ((await findReport(trx, id))?.reporter_id !== reporterId) throw idInUse();
}

export const moderationRoutes: Routes = (app, { db, clock }) => {
  app.post(
    '/reports',
    {
      schema: {
        summary: 'Report a member, post, message or show to the operator',
        body: ReportInput,
        response: { 201: ReportReceipt },
      },
    },
    async ({ session: { userId }, body }, reply) => {
      await spend(db, clock.now(), REPORTS, userId);
      const id = body.id ?? randomUUID();
      await inTransaction(db, (trx) => fileReport(trx, userId, { ...body, id }, clock.now()));
      return reply.code(201).send({ id });
    },
  );
};
