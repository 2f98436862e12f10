export type MeetupTables = object;
