import type { ReportInput, ReportReceipt } from '@music-social/core';
import { defineWrite } from '../outbox/writes';

export const reportWrite = defineWrite<ReportInput, ReportReceipt>({
  kind: 'report',
  // A later block or removal must not overtake it, since either hides what is being reported.
  urgency: 'safety',
  request: (report, id) => ({ method: 'POST', url: '/reports', data: { ...report, id } }),
  describe: ({ subject }) => `Report of a ${subject}`,
});
