import { hash } from 'node:crypto';

export const digestText = (text: string, length: number): string => hash('sha256', text).slice(0, length);

/** A short fingerprint of a value, for telling whether it has changed. */
export const digestOf = (value: unknown): string => digestText(JSON.stringify(value), 24);
