export * from './inputs';
export * from './replies';
export * from './schedule';
