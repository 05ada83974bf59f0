import type { Operation } from './operation';

export const memberOperations: Operation[] = [];
