export type ReportSubject = 'member' | 'post' | 'message' | 'show';
