/** Reports to the operator. */
import { z } from 'zod';
import { id } from '../http';
import { paragraph } from '../text';

const MAX_REPORT_DETAILS_LENGTH = 1000;

export const ReportSubject = z.enum(['member', 'post', 'message', 'show'], {
  error: 'Report a member, post, message or show.',
});
export type ReportSubject = z.infer<typeof ReportSubject>;

export const ReportReason = z.enum(['spam', 'harassment', 'inappropriate', 'false', 'other'], {
  error: 'Choose a reason.',
});
export type ReportReason = z.infer<typeof ReportReason>;

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam or a scam',
  harassment: 'Harassment or threats',
  inappropriate: 'Hateful, violent or sexual',
  false: 'Fake or wrong',
  other: 'Something else',
};

export const ReportInput = z.object({
  id: id.optional(),
  subject: ReportSubject,
  subjectId: id,
  reason: ReportReason,
  details: paragraph({ max: MAX_REPORT_DETAILS_LENGTH }).optional(),
});
export type ReportInput = z.infer<typeof ReportInput>;

export const ReportReceipt = z.object({ id: z.string() });
export type ReportReceipt = z.infer<typeof ReportReceipt>;
