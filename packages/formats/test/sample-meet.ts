// One made-up meet, which hy3.ts, sdif.ts and lenex.ts each write in their format.

const OTTERS = { code: 'OTTR', name: 'Otter Swim Club', lsc: 'PC' };

/** `status` is 'dq' or 'no-show'; `splits` are the cumulative times at each 50; `round` is 'prelim' or 'final'. */
export const swim = (event, timeCs, more = {}) => ({ event, timeCs, round: 'final', splits: [], ...more });

/** Takes `middleInitial`, `memberId`, `birthDate` and `age` too; give null to leave one out. */
export function swimmer(name, swims, more = {}) {
  const [givenName, ...family] = name.split(' ');
  return {
    givenName,
    familyName: family.join(' '),
    sex: 'F',
    birthDate: '2014-03-09',
    age: 12,
    swims,
    ...more,
  };
}

/** A relay's `event` is like '200 FR-R', its `legs` index the team's swimmers, and its `sex` may be 'X'. */
export const relay = (event, timeCs, more = {}) => ({
  ...swim(event, timeCs),
  sex: 'F',
  legs: [0, 1, 2, 3],
  ...more,
});

export const team = (swimmers, more = {}) => ({ ...OTTERS, swimmers, relays: [], ...more });

export const meet = (teams, more = {}) => ({
  name: 'Harvest Moon Invitational',
  startDate: '2026-10-03',
  course: 'SCY',
  writtenAt: '2026-10-04T18:15',
  teams,
  ...more,
});

export const SAMPLE_MEET = meet([
  team(
    [
      swimmer(
        'Zoë Marsh',
        [
          swim('100 FR', 6520, { round: 'prelim', splits: [3110, 6520] }),
          swim('100 FR', 6407, { place: 2, splits: [3080, 6407], date: '2026-10-04' }),
          swim('50 BK', 3505, { status: 'dq' }),
        ],
        { memberId: 'A1B2C3D4E5F607', middleInitial: 'K' },
      ),
      swimmer('Nia Oakhollow', [swim('50 FL', 3205, { place: 1 }), swim('100 IM', 0, { status: 'no-show' })]),
      swimmer('Pia Reedwater', [swim('50 BR', 4011)]),
      swimmer('Uma Sedgeley', [swim('50 FR', 3090)]),
    ],
    { relays: [relay('200 MED-R', 14000, { splits: [3450, 7500, 10900, 14000] })] },
  ),
  team([swimmer('Ivo Tidewell', [swim('200 IM', 16309)], { sex: 'M' })], { code: 'UN', name: 'Unattached' }),
]);
