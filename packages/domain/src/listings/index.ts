export * from './form';
export * from './inputs';
export * from './replies';
