import type { ReportReason, ReportSubject } from '@music-social/core';

export type Outcome = 'dismissed' | 'removed' | 'suspended';

export interface ModerationTables {
  reports: {
    id: string;
    reporter_id: string | null;
    subject: ReportSubject;
    subject_id: string;
    author_id: string | null;
    reason: ReportReason;
    details: string | null;
    copy: object;
    created_at: Date;
    outcome: Outcome | null;
    closed_at: Date | null;
  };
  suspended_emails: { email_hash: string; handle: string };
}
