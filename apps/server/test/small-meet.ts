import { meet, swim, swimmer, team } from '../../../packages/formats/test/sample-meet.ts';

export const SEALS = { code: 'SEAL', name: 'Seal Rock Aquatics' };
export const EELS = { code: 'EELS', name: 'Eel River Racing' };
export const LONG_NAME = 'Harvest Moon Age Group Invitational North';

export const ada = (...swims) => swimmer('Ada Quill', swims);
const bea = (...swims) => swimmer('Bea Rowan', swims);
export const cy = (...swims) => swimmer('Cy Thistle', swims, { sex: 'M' });
export const written = (day, time = '18:15') => ({ writtenAt: `2026-10-${day}T${time}` });

/** The first issue of a meet, which later files correct. */
export const FIRST = meet([
  team([ada(swim('100 FR', 6520), swim('50 BK', 3500)), bea(swim('50 FR', 3000))]),
  team([cy(swim('50 FL', 3200))], SEALS),
]);
