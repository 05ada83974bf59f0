export * from './inputs';
export * from './replies';
export * from './rules';
export * from './fit';
export * from './phrases';
export * from './matches';
