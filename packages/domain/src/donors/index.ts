export * from './freshness';
export * from './input';
export * from './invitation';
export * from './languages';
export * from './replies';
export * from './status';
