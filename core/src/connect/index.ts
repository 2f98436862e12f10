export * from './defaultShow';
export * from './links';
export * from './notes';
export * from './schemas';
export * from './token';
