import type { Kysely } from 'kysely';

/** Every table by its camel-case name. Each module adds its own with `declare module`. */
export interface Tables {}

export type Db = Kysely<Tables>;
