import { fileURLToPath } from 'node:url';

/** A folder for each release, with the demo community as that release stored and archived it. */
export const FIXTURES = fileURLToPath(new URL('../fixtures', import.meta.url));

export const FIXTURE_MEMBER = { username: 'ayesha', password: 'only-in-fixtures' };
