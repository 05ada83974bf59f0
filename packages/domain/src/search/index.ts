export * from './query';
export * from './words';
export * from './types';
