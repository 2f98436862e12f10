export type VisitorTables = object;
