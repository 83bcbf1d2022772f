import { hash } from 'node:crypto';

/** A short fingerprint of a value, for telling whether it has changed. */
export const digestOf = (value: unknown): string => hash('sha256', JSON.stringify(value)).slice(0, 24);
