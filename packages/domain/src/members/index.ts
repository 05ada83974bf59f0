export * from './entries';
export * from './me';
