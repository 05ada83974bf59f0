export * from './cities';
export * from './countries';
