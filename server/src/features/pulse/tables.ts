export type PulseTables = object;
