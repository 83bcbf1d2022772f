import * as fc from 'fast-check';
import { afterAll, expect, test, vi } from 'vitest';
import { recordLocalPurchase } from '../../apps/server/src/account/stores/local-purchase.ts';
import { importFeed } from '../../apps/server/src/results/import/import-reading.ts';
import { join } from '../../apps/server/test/client.ts';
import { NOW, testServer } from '../../apps/server/test/server.ts';
import { loadDevice } from './device.ts';
import { EDITS, IMPORTED, LISTS, PUBLICATION } from './edits.ts';
import { Model } from './model.ts';
import { withTimesAsFields } from './season-edits.ts';

const server = await testServer({ cleanUp: afterAll });
const set = {
  course: 'SCY',
  sex: 'F',
  ageGroup: '11-12',
  times: [{ event: '100 FR', level: 'A', timeCs: 6489 }],
};
await importFeed(server, {
  swimmers: IMPORTED,
  publications: [{ id: PUBLICATION, name: 'Champs', type: 'championship', sets: [set] }],
});

// The owner has two devices, and a member the third.
const [owner, member] = [await server.signUp(), await server.signUp()];
await join(owner, member);
const sessions = [owner, owner, member];
const devices = [await loadDevice('one'), await loadDevice('two'), await loadDevice('three')];

/** The state of one run. */
let world;
/** What came up in any run, to show that the steps reach the hard cases. */
const seen = new Set();

/** Follows what the server does with each edit, and checks that it refuses only with cause. */
function observe(edit, code) {
  seen.add(code).add(`${edit.kind} ${edit.list}`);
  if (code === 'already_done' || (edit.kind === 'link' && code)) return;
  const { model, isPremium, faults } = world;
  const hasCause = { not_found: !model.allows(edit), plan_limit: !isPremium, premium_only: !isPremium }[code];
  if (code ? !hasCause : !model.allows(edit) || edit.isTaken) faults.push({ edit, code });
  else if (!code) model.apply(Object.assign(edit, { isTaken: true }));
}

vi.stubGlobal('fetch', async (url, init) => {
  const device = devices.find(({ address }) => url.startsWith(address));
  if (!device.hasSignal) throw new TypeError('No signal');
  if (world.trouble === 'gateway')
    return Response.json({ error: { code: 'not_found', message: 'No route' } }, { status: 404 });
  const edit = url.endsWith('/link') ? world.doing : world.edits.get(init.headers['Idempotency-Key']);
  const response = await server.app.request(url, init);
  if (edit) observe(edit, (await response.clone().json()).error?.code);
  if (world.trouble === 'lost reply') throw new TypeError('Signal lost');
  return response;
});

const writeIdOf = (key) => key.split('/').at(-1);

for (const device of devices) {
  device.onStore = (key) => {
    if (key.startsWith('outbox/') && !world.edits.has(writeIdOf(key)))
      world.edits.set(writeIdOf(key), world.doing);
  };
}

const ROW_LISTS = Object.keys(LISTS).filter((list) => list !== 'entries');

const shownOn = ({ app }) =>
  Object.fromEntries(Object.entries(LISTS).map(([name, list]) => [name, app.currentRows(list)]));

async function setPremium(isPremium) {
  world.isPremium = isPremium;
  await server.db.deleteFrom('purchases').execute();
  if (isPremium) await recordLocalPurchase(server.db, owner.user.id, NOW);
}

const refusedOn = (device) => device.outbox().filter(({ refusal }) => refusal);

const EVENTS = {
  signal: (device) => (device.hasSignal = !device.hasSignal),
  poll: ({ app }) => app.pollSpace().catch(() => null),
  relaunch: (device) => device.relaunch(),
  lapseOrRenew: () => setPremium(!world.isPremium),
  retry: (device) => device.app.retryWrites(refusedOn(device)),
  async discard(device) {
    const [write] = refusedOn(device);
    if (!write) return;
    for (const { key } of device.app.withDependants(write)) world.edits.delete(writeIdOf(key));
    await device.app.discardWrite(write);
  },
};

async function makeEdit(device, action, n) {
  const shown = shownOn(device);
  // Ids are random, so rows are picked by when they were first met, which the seed fixes.
  // Most edits go to the oldest row, where those of different devices meet.
  const age = ({ id }) => [...world.edits.values()].findIndex((edit) => edit.id === id);
  const pick = (rows) =>
    rows.toSorted((a, b) => age(a) - age(b))[n < 400 ? 0 : Math.floor(n / 6) % rows.length];
  // One row of each list: `goal` from `goals`.
  const picked = Object.fromEntries(ROW_LISTS.map((list) => [list.slice(0, -1), pick(shown[list])]));
  const edit = EDITS[action]({ app: device.app, n, shown, ...picked });
  if (
    !edit ||
    (edit.before && Object.entries(edit.fields).every(([name, value]) => edit.before[name] === value))
  )
    return;
  world.doing = edit;
  // A link is not queued: it fails on the spot, in front of the user.
  if (edit.kind === 'link') return edit.run().catch(() => null);
  await edit.run();
  expect([...world.edits.values()]).toContain(edit);
}

async function start() {
  world = { model: new Model(), edits: new Map(), faults: [] };
  for (const table of ['savedSwimmers', 'meetPlans', 'ownStandards', 'savedStandards', 'meetDays'])
    await server.db.deleteFrom(table).execute();
  await setPremium(true);
  for (const [at, device] of devices.entries()) {
    await device.stop(sessions[at].user.id);
    device.hasSignal = true;
    await device.start(sessions[at], Object.values(LISTS));
  }
}

function expectAllAccountedFor() {
  const { model, edits, faults } = world;
  expect(faults).toEqual([]);

  const [shown, ...others] = devices.map(shownOn);
  for (const other of others) expect(other).toEqual(shown);
  for (const list of ROW_LISTS) {
    expect(shown[list].map(({ id }) => id).sort()).toEqual([...model[list].keys()].sort());
    for (const row of shown[list]) expect(withTimesAsFields(row)).toMatchObject(model[list].get(row.id));
  }
  const entries = shown.entries.flatMap(({ planId, swimmerId, events }) =>
    events.map((event) => `${planId} ${swimmerId} ${event}`),
  );
  expect(entries.sort()).toEqual([...model.entries].sort());

  const underNotSaved = devices.flatMap((device) => refusedOn(device).flatMap(device.app.withDependants));
  if (underNotSaved.some(({ refusal }) => !refusal)) seen.add('waiting with a refused write');
  const notTaken = [...edits].filter(([, edit]) => !edit.isTaken).map(([writeId]) => writeId);
  expect(new Set(underNotSaved.map(({ key }) => writeIdOf(key)))).toEqual(new Set(notTaken));
}

const ONE_OF_EACH = [
  'addPrivate',
  'addTime',
  'addGoal',
  'addMeet',
  'addImxGoal',
  'addTable',
  'addDay',
  'addSwim',
];
const CLASHING = [
  'editSwimmer',
  'editTime',
  'editGoal',
  'editMeet',
  'toggleEntry',
  'editImxGoal',
  'editTable',
  'toggleStar',
  'typeResult',
];
const OFTEN = [
  ...ONE_OF_EACH,
  ...CLASHING,
  ...CLASHING,
  ...['addPrivate', 'addPrivate', 'poll', 'poll', 'signal', 'lapseOrRenew'].flatMap((each) => [each, each]),
];

const OPENING = [
  ...ONE_OF_EACH.map((action) => ({ at: 0, action, n: 0 })),
  ...[1, 2].map((at) => ({ at, action: 'poll' })),
];

const step = fc.record({
  at: fc.constantFrom(0, 1, 2),
  action: fc.constantFrom(...Object.keys(EDITS), ...Object.keys(EVENTS), ...OFTEN),
  n: fc.nat(600),
  trouble: fc.constantFrom(null, null, null, null, 'lost reply', 'gateway'),
});

test('three devices come to agree, and every edit takes effect once, in order, or is shown as refused', async () => {
  const run = async (steps) => {
    await start();
    for (const { at, action, n, trouble } of [...OPENING, ...steps]) {
      world.trouble = trouble;
      await (EVENTS[action] ?? makeEdit)(devices[at], action, n);
      await devices[at].settle();
    }
    world.trouble = null;
    for (const device of devices) await Object.assign(device, { hasSignal: true }).settle();
    for (const { app } of devices) await app.pollSpace();
    expectAllAccountedFor();
  };
  const steps = fc.noBias(fc.array(step, { minLength: 50, maxLength: 50 }));
  await fc.assert(fc.asyncProperty(steps, run), {
    numRuns: Number(process.env.SYNC_RUNS ?? 12),
    endOnFailure: true,
  });
  expect([...seen]).toEqual(
    expect.arrayContaining([
      'already_done',
      'not_found',
      'plan_limit',
      'premium_only',
      'waiting with a refused write',
      ...['edit imxGoals', 'edit tables', 'remove tables', 'add stars', 'edit swims', 'remove days'],
    ]),
  );
}, 600_000);
