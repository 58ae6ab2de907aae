import { hash, randomBytes } from 'node:crypto';

export const createToken = (): string => randomBytes(32).toString('base64url');

/** A token has 256 random bits, so a plain hash cannot be turned back into it. */
export const hashToken = (token: string): string => hash('sha256', token, 'hex');
