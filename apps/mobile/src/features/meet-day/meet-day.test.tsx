import { screen, waitFor } from '@testing-library/react-native';
import ICAL from 'ical.js';
import { calendarFile } from '@/parts/meet-day/calendar-file';
import { dateOf } from '@swimtrack/core/calendar';
import { mockFamily } from '../../../test/family';
import { mockApi, page } from '../../../test/mock-api';
import { renderApp } from '../../../test/render-app';
import { press, type } from '../../../test/user';

const MEET_ID = '3f0c1c0e-8a55-4c5e-9d55-0d6f4a8b7c11';
const SWIM_ID = '3f0c1c0e-8a55-4c5e-9d55-0d6f4a8b7c12';

test('typed digits become an own time with the swim’s id and round, and show the drop', async () => {
  const today = dateOf(Date.now());
  const meet = { id: MEET_ID, name: 'Winter Invite', firstDay: today, lastDay: today, course: 'SCY' };
  const swim = { id: SWIM_ID, meetDayId: MEET_ID, swimmerId: 'ada', event: '100 FR', round: 'prelim' };
  const saved = [];
  mockFamily();
  mockApi('get', '/users/me/meetDays', page([meet]));
  const blanks = { alternate: null, leg: null, withFinals: false, date: null, outcome: null, relayCs: null };
  mockApi('get', '/users/me/meetSwims', page([{ ...swim, ...blanks, eventNumber: '13', heat: 6, lane: 4 }]));
  mockApi('get', '/users/me/ownTimes', () => page(saved.map((time) => ({ ...time, swimmerId: 'ada' }))));
  mockApi('put', '/users/me/savedSwimmers/ada/ownTimes', async ({ request }) => {
    saved.push(...(await request.json()).times);
    return { ok: true };
  });

  await renderApp(`/swimmers/meet-day?meetDayId=${MEET_ID}`);
  await press('Type her time');
  await type('Time', '10480');
  await press('Save the time');
  await screen.findByText('dropped 0.40');
  await waitFor(() =>
    expect(saved).toMatchObject([{ id: SWIM_ID, timeCs: 6480, round: 'prelim', date: today }]),
  );
});

test('a deadline’s calendar event reminds before it, and a meet’s name stays text', () => {
  const title = 'Entries close: State; 14, under\nEND:VEVENT';
  const deadline = {
    uid: 'state',
    title,
    firstDay: '2027-03-02',
    lastDay: '2027-03-02',
    remindDaysBefore: 3,
  };
  const file = calendarFile([deadline], new Date(0));
  expect(file.split('\r\n')).toEqual(
    expect.arrayContaining(['DTSTART;VALUE=DATE:20270302', 'DTEND;VALUE=DATE:20270303', 'TRIGGER:-P2DT15H']),
  );
  const events = ICAL.Component.fromString(file).getAllSubcomponents('vevent');
  expect(events.map((event) => event.getFirstPropertyValue('summary'))).toEqual([title]);
});
