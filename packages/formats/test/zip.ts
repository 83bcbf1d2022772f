import { zipSync } from 'fflate';

export const zipOf = (files: Record<string, Uint8Array>): Buffer => Buffer.from(zipSync(files));
