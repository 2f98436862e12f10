import { CatchUpQuery, CaughtUp, cutIntoRuns, LONG_LISTS, type Page } from '@music-social/core';
import { type Routes, sendJson } from '../http/routes';

/** Reads each page through the list's own route, so it shows exactly what that route would. */
export const catchUpRoutes: Routes = (app) => {
  app.get(
    '/catch-up',
    {
      schema: {
        summary: "A list's first pages in one reply, without the rows that you already hold",
        querystring: CatchUpQuery,
        response: { 200: CaughtUp },
      },
    },
    async ({ query: { list, query, pages, held }, headers: { authorization } }, reply) => {
      const params = new URLSearchParams(query);
      const read: Page<object>[] = [];
      let next: string | null;
      do {
        const answer = await app.inject({ url: `${list}?${params}`, headers: { authorization } });
        if (answer.statusCode !== 200) return sendJson(reply.code(answer.statusCode as 200), answer.body);
        const page = answer.json<Page<object>>();
        read.push(page);
        next = page.next;
        params.set(LONG_LISTS[list], next ?? '');
      } while (next && read.length < pages);

      const known = new Set(held?.split('.'));
      const runs = cutIntoRuns(read.flatMap(({ items }) => items));
      return {
        runs: runs.map(({ fingerprint, rows }) => (known.has(fingerprint) ? fingerprint : rows)),
        pages: read.length,
        next,
      };
    },
  );
};
