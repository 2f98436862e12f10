export * from './directions';
export * from './form';
export * from './schemas';
