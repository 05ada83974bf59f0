export * from './query';
export * from './words';
