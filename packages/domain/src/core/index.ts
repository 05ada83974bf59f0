export * from './calendar';
export * from './countries';
export * from './fields';
export * from './fold';
export * from './geo';
export * from './paging';
export * from './problems';
export * from './text';
