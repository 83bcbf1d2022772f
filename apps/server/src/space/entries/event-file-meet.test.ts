import { randomUUID } from 'node:crypto';
import readWorkbook from 'read-excel-file/node';
import { afterAll, expect, test } from 'vitest';
import { testServer } from '../../../test/server.ts';

const server = await testServer({ cleanUp: afterAll });

const NO_LIMITS = { total: null, individual: null, relay: null };
const hostEvent = (number, event, day, times = []) => ({
  ...{ number, sex: 'F', ageMin: 11, ageMax: 12, event, isRelay: event.endsWith('-R'), hasPrelims: false },
  ...{ feeCents: 850, session: String(day), order: parseInt(number), day, times },
});
const FLY_CUT = { course: 'SCY', event: '50 FL', cutCs: 3500, ceilingCs: null };
const EVENT_FILE = {
  ...{
    type: 'ev3',
    name: 'Thaw',
    venue: null,
    city: 'Tulip',
    state: 'PA',
    lsc: 'MA',
    course: 'SCY',
    courses: ['SCY', 'LCM'],
  },
  ...{
    startDate: '2099-03-06',
    endDate: '2099-03-07',
    ageUpDate: '2099-01-01',
    entryDeadline: null,
    timesSince: null,
  },
  ...{ altitudeFeet: null, limits: NO_LIMITS, guessed: [], warnings: [] },
  surcharges: { teamCents: null, swimmerCents: null, facilityCents: null },
  sessions: [1, 2].map((day) => ({ number: String(day), day, startsAt: '09:00', limits: NO_LIMITS })),
  events: [
    hostEvent('1A', '50 FR', 1),
    hostEvent('3', '50 BK', 1),
    hostEvent('5', '50 FL', 2, [FLY_CUT]),
    hostEvent('7', '200 FR-R', 2),
    { ...hostEvent('9', '50 FR', 2), ageMin: null, ageMax: null },
  ],
};
const CLUB = {
  name: 'Tulip Swim Club',
  code: 'tsc',
  lsc: 'ma',
  contactName: 'Cy Coach',
  contactPhone: '555-010-0100',
};

async function newCoach() {
  const coach = await server.signUp({ premium: true });
  const put = async (path, body) =>
    expect((await coach.put(`/users/me/${path}`, body)).status, path).toBe(200);
  const [cutsId, planId, ...ids] = Array.from({ length: 6 }, () => randomUUID());
  const dates = { firstDay: '2027-03-06', ageDate: '2027-01-01', windowFrom: '2026-06-01' };
  const cut = { sex: 'F', ageMin: 11, ageMax: 12, course: 'SCY', event: '50 FL', timeCs: 3500 };
  await put(`ownStandards/${cutsId}`, { name: 'Thaw', times: [cut] });
  await put(`meetPlans/${planId}`, { publicationId: cutsId, ...dates, courses: ['SCY', 'LCM'] });
  await put(`meetSetups/${planId}`, { eventFile: EVENT_FILE });
  await put('clubDetails/club', CLUB);
  for (const [at, name] of ['Ada Ash', '=Bea\r\nZ0 Bell', 'Cat Cole', 'Dee Dale'].entries()) {
    // 13 on the first day, and 12 on the age-up date.
    await put(`privateSwimmers/${ids[at]}`, { name, sex: 'F', birthday: '2014-02-01', memberId: `ID${at}` });
    const time = {
      id: randomUUID(),
      event: '50 FR',
      course: 'SCY',
      timeCs: 3000,
      date: '2026-11-14',
      meetName: null,
    };
    await put(`savedSwimmers/${ids[at]}/ownTimes`, { times: [time] });
  }
  const swimmers = [
    { swimmerId: ids[0], events: ['50 FR', '50 BK'] },
    { swimmerId: ids[1], events: ['50 FR'] },
  ];
  await put(`meetEntries/${planId}`, { swimmers });
  await put(`relayEntries/${planId}`, { event: '200 FR-R', sex: 'F', ages: '11-12', lineups: [ids] });
  const file = async (kind = 'sdif') => (await coach.get(`/users/me/meetEntries/${planId}/${kind}`)).body;
  return { ...coach, put, planId, ids, file };
}

test("a space's own swimmers are entered with the file's numbers, days and place, at their age on the age-up date", async () => {
  const coach = await newCoach();
  const { base64, rejections } = await coach.file();
  const lines = atob(base64).split('\r\n').filter(Boolean);
  expect(rejections).toEqual([]);
  expect(lines.map((line) => line.slice(0, 2)).join(' ')).toBe(
    'A0 B1 C1 C2 D0 D3 D0 D0 D3 D0 D3 D0 D3 E0 F0 F0 F0 F0 Z0',
  );
  expect(lines[0].slice(73, 105)).toBe('Cy Coach            555-010-0100');
  expect(lines[1]).toMatch(/Tulip +PA +10306202703072027/);
  expect(lines[2]).toMatch(/MATSC Tulip Swim Club/);
  expect(lines[4]).toMatch(/Ash, Ada +ID0 +A +0201201412FF {2}5011A {2}111203062027 +30\.00Y/);
  expect(lines[13]).toMatch(/F 2006 {3}71112 +03072027 2:00\.00Y/);

  const [{ data }] = await readWorkbook(Buffer.from((await coach.file('spreadsheet')).base64, 'base64'));
  expect(data[1].slice(-4)).toEqual(['1A', '1', '1', '$8.50']);
});

test('the check lists a day over its limit and a missed cut, and leaves out whoever is away', async () => {
  const { put, patch, planId, ids, file } = await newCoach();
  await patch(`/users/me/meetSetups/${planId}`, { dayLimit: 1 });
  await put(`meetEntries/${planId}`, { swimmers: [{ swimmerId: ids[2], events: ['50 FL'] }] });
  await put(`absences/${randomUUID()}`, { planId, swimmerId: ids[3], day: 2 });
  const { base64, rejections, notes } = await file();
  expect(rejections).toEqual([
    'Ada Ash is in 2 individual events on day 1, and the limit is 1.',
    'Cat Cole, 50 Fly: it needs a qualifying time, and is entered with no time.',
  ]);
  expect(notes).toContain('Left out: F 11-12 200 Free Relay A, as Dee Dale is away.');
  expect(atob(base64)).not.toMatch(/Dale|^E0/m);
});

test('of two events that fit a swimmer, the file has the one that the coach chose', async () => {
  const { put, planId, ids, file } = await newCoach();
  await put(`eventChoices/${randomUUID()}`, { planId, swimmerId: ids[0], number: '9' });
  const { base64, rejections } = await file();
  expect(atob(base64)).toMatch(/Ash, Ada.*FF {2}501 {3}9UNOV03072027/);
  expect(rejections).toEqual([]);
});

test('a setup needs Premium and a meet, and goes with the meet', async () => {
  const coach = await newCoach();
  const free = await server.signUp();
  expect((await free.put(`/users/me/meetSetups/${coach.planId}`, {})).body.error.code).toBe('premium_only');
  await coach.put(`absences/${randomUUID()}`, { planId: coach.planId, swimmerId: coach.ids[0], day: null });
  await coach.delete(`/users/me/meetPlans/${coach.planId}`);
  for (const list of ['meetSetups', 'absences'])
    expect((await coach.get(`/users/me/${list}`)).body.items).toEqual([]);
  await expect(coach.put(`meetSetups/${coach.planId}`, {})).rejects.toThrow('404');
});
