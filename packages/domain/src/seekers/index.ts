export * from './completeness';
export * from './input';
export * from './replies';
export * from './skills';
