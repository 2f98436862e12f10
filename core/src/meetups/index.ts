export * from './form';
export * from './schemas';
