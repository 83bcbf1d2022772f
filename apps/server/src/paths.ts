import path from 'node:path';

// The packaged bundle sits in apps/server/dist, as deep as this file, so these hold for both.
const ROOT = path.resolve(import.meta.dirname, '../../..');

export const WEB_DIR = path.join(ROOT, 'apps/mobile/dist');
export const BUNDLED_DATA_DIR = path.join(ROOT, 'data');
