import { hash, randomBytes } from 'node:crypto';

export const newSecret = (): string => randomBytes(32).toString('base64url');

/** How a token or code is stored. They are random and long, so a fast hash is enough. */
export const digest = (secret: string): string => hash('sha256', secret);
