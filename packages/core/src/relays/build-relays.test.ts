import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildRelays } from './build-relays.ts';

const MEDLEY = ['50 BK', '50 BR', '50 FL', '50 FR'];
const legsOf = (event) => (event === '200 MED-R' ? MEDLEY : MEDLEY.map(() => '50 FR'));
const OPEN = { ageMin: null, ageMax: null };

/** Every way to fill one relay, with nothing pruned but what the rules forbid. */
function everyOrder(squad, { event, sex, locks }, relay) {
  let orders = [[]];
  legsOf(event).forEach((legEvent, leg) => {
    const lock = locks.find((each) => each.relay === relay && each.leg === leg);
    const allowed = squad.filter(
      ({ id, times }) =>
        times[legEvent] && (lock ? lock.swimmerId === id : locks.every((each) => each.swimmerId !== id)),
    );
    orders = orders.flatMap((order) => allowed.filter((s) => !order.includes(s)).map((s) => [...order, s]));
  });
  return orders.filter((order) => order.filter((s) => s.sex === 'F').length === { F: 4, X: 2, M: 0 }[sex]);
}

/** The totals of the best of all ways to share the squad out. */
function bruteForce(squad, request) {
  const foursByRelay = Array.from({ length: request.count }, (_, relay) => {
    const fours = new Map([[0, Infinity]]);
    for (const order of everyOrder(squad, request, relay)) {
      const four = order.reduce((bits, swimmer) => bits | (1 << squad.indexOf(swimmer)), 0);
      const total = order.reduce((sum, { times }, leg) => sum + times[legsOf(request.event)[leg]], 0);
      fours.set(four, Math.min(total, fours.get(four) ?? Infinity));
    }
    return [...fours];
  });
  const merit = (totals) => [
    -totals.filter((total) => total <= request.cutCs).length,
    -totals.filter(Number.isFinite).length,
    ...totals,
  ];
  let best;
  (function share(totals, used) {
    if (totals.length === request.count) {
      const candidate = merit(totals);
      const differs = best ? candidate.findIndex((value, index) => value !== best[index]) : 0;
      if (!best || candidate[differs] < best[differs]) best = candidate;
      return;
    }
    for (const [four, total] of foursByRelay[totals.length]) {
      if (!(four & used)) share([...totals, total], used | four);
    }
  })([], 0);
  return best.slice(2);
}

function anyCase({ count, sizes: [minLength, maxLength], withCut }) {
  // A spread of 3 hundredths makes ties common; a wide one makes the trade-offs real.
  return fc
    .record({ spread: fc.constantFrom(3, 40, 900), sex: fc.constantFrom('F', 'X') })
    .chain(({ spread, sex }) => {
      const time = fc.option(fc.noBias(fc.integer({ min: 3000, max: 3000 + spread })), {
        nil: undefined,
        freq: 7,
      });
      const swimmer = fc.record({
        sex: sex === 'X' ? fc.constantFrom('F', 'M') : fc.constant('F'),
        times: fc.record(Object.fromEntries(MEDLEY.map((event) => [event, time]))),
      });
      const slots = fc.uniqueArray(fc.nat(count * 4 - 1), { maxLength: 2 });
      const cutShare = fc.noBias(fc.integer({ min: 60, max: 220 }));
      return fc
        .tuple(
          fc.array(swimmer, { minLength, maxLength, size: 'max' }),
          fc.constantFrom('200 MED-R', '200 FR-R'),
          slots,
          cutShare,
        )
        .map(([swimmers, event, lockedSlots, share]) => {
          const squad = swimmers.map((each, index) => ({ ...each, id: `s${index}`, age: 12 }));
          const locks = lockedSlots
            .map((slot, index) => ({ swimmerId: `s${index}`, relay: slot >> 2, leg: slot & 3 }))
            .filter(({ leg }, index) => squad[index].times[legsOf(event)[leg]]);
          const cutCs = withCut ? 12_000 + Math.round((spread * share) / 100) : undefined;
          return { squad, request: { ...OPEN, event, sex, count, cutCs, locks } };
        });
    });
}

function expectLegal(relays, { event, sex, locks }) {
  const ids = relays.flatMap((relay) => relay?.legs.map(({ swimmer }) => swimmer.id) ?? []);
  expect(new Set(ids).size).toBe(ids.length);
  for (const { legs, totalCs } of relays.filter(Boolean)) {
    expect(legs.reduce((sum, { swimmer }, leg) => sum + swimmer.times[legsOf(event)[leg]], 0)).toBe(totalCs);
    expect(legs.filter(({ swimmer }) => swimmer.sex === 'F')).toHaveLength(sex === 'X' ? 2 : 4);
  }
  for (const { swimmerId, relay, leg } of locks.filter((lock) => relays[lock.relay])) {
    expect(relays[relay].legs[leg]).toMatchObject({ swimmer: { id: swimmerId }, locked: true });
  }
}

test.each([
  ['a single relay', { count: 1, sizes: [3, 12] }, 200],
  ['A and B, fastest first', { count: 2, sizes: [7, 11] }, 500],
  ['A and B, most under a cut', { count: 2, sizes: [8, 11], withCut: true }, 500],
  ['A, B and C, fastest first', { count: 3, sizes: [10, 13] }, 30],
  ['A, B and C, most under a cut', { count: 3, sizes: [12, 13], withCut: true }, 30],
])('%s: equal to brute force', async (_, shape, numRuns) => {
  await fc.assert(
    fc.property(anyCase(shape), ({ squad, request }) => {
      const relays = buildRelays(squad, request);
      expectLegal(relays, request);
      expect(relays.map((relay) => relay?.totalCs ?? Infinity)).toEqual(bruteForce(squad, request));
    }),
    { numRuns, endOnFailure: true },
  );
});

test('in a large squad with no equal totals, A, B and C are each the best of those left', async () => {
  const time = fc.noBias(fc.integer({ min: 1, max: 2 ** 30 }));
  const times = fc.record(Object.fromEntries(MEDLEY.map((event) => [event, time])));
  await fc.assert(
    fc.property(
      fc.array(times, { minLength: 120, maxLength: 120 }),
      fc.constantFrom('F', 'X'),
      (all, sex) => {
        const squad = all.map((each, i) => ({ id: `s${i}`, sex: i % 3 ? 'F' : 'M', age: 12, times: each }));
        const request = { ...OPEN, event: '200 MED-R', sex };
        const leftOut = [];
        for (const relay of buildRelays(squad, { ...request, count: 3 })) {
          expect([relay]).toEqual(buildRelays(squad, { ...request, count: 1, leftOut }));
          leftOut.push(...relay.legs.map(({ swimmer }) => swimmer.id));
        }
      },
    ),
    { numRuns: 20 },
  );
});

const sprinter = (timeCs, other) => ({
  id: `t${timeCs}`,
  sex: 'F',
  age: 12,
  times: { '50 FR': timeCs },
  ...other,
});
const FREE = { ...OPEN, event: '200 FR-R', sex: 'F', count: 1 };
const splitsOf = (relay) => relay?.legs.map(({ timeCs }) => timeCs);

test('a free relay is the four fastest who fit, with the fastest anchoring', () => {
  const squad = [
    ...[3300, 3000, 3400, 3100, 3200].map((timeCs) => sprinter(timeCs)),
    sprinter(2500, { sex: 'M' }),
    sprinter(2600, { age: 13 }),
    sprinter(2700),
  ];
  const [relay] = buildRelays(squad, { ...FREE, ageMin: 11, ageMax: 12, leftOut: ['t2700'] });
  expect(splitsOf(relay)).toEqual([3100, 3200, 3300, 3000]);
});

test('a cut shares the speed out, where the fastest A would leave B short of it', () => {
  const squad = [2800, 2900, 3000, 3100, 3200, 3300, 3400, 3500].map((timeCs) => sprinter(timeCs));
  const totals = (cutCs) => buildRelays(squad, { ...FREE, count: 3, cutCs }).map((relay) => relay?.totalCs);
  expect(totals(undefined)).toEqual([11_800, 13_400, undefined]);
  expect(totals(12_700)).toEqual([12_500, 12_700, undefined]);
});

test('a lock that cannot hold is passed over', () => {
  const squad = [3000, 3100, 3200, 3300, 3400].map((timeCs) => sprinter(timeCs));
  const locks = [
    { swimmerId: 't3000', relay: 2, leg: 0 },
    { swimmerId: 't3400', relay: 0, leg: 0 },
    { swimmerId: 'gone', relay: 0, leg: 1 },
  ];
  expect(splitsOf(buildRelays(squad, { ...FREE, locks, leftOut: ['t3400'] })[0])).toEqual([
    3100, 3200, 3300, 3000,
  ]);
});

test('A does not take the only breaststroker whom B could have', () => {
  const only = (event, timeCs) => sprinter(timeCs, { times: { [event]: timeCs } });
  const squad = [
    sprinter(2500, { times: { '50 FR': 2500, '50 BR': 4100 } }),
    ...[only('50 BR', 4000), only('50 BK', 3500), only('50 BK', 3600), only('50 FL', 3300)],
    ...[only('50 FL', 3400), only('50 FR', 3000), only('50 FR', 3100)],
  ];
  expect(buildRelays(squad, { ...FREE, event: '200 MED-R', count: 2 }).map(splitsOf)).toEqual([
    [3500, 4000, 3300, 3000],
    [3600, 4100, 3400, 3100],
  ]);
});
