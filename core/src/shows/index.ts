export * from './requests';
export * from './schedule';
export * from './schemas';
