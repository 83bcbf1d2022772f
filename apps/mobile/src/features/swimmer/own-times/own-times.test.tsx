import { readPastedTimes } from '@swimtrack/core/own-times/paste';
import { screen, waitFor } from '@testing-library/react-native';
import { savedSwimmer, swimOf } from '../../../../test/family';
import { mockApi, page } from '../../../../test/mock-api';
import { renderApp } from '../../../../test/render-app';
import { press, type } from '../../../../test/user';

let saved;

beforeEach(() => {
  saved = [];
  mockApi('get', '/users/me/savedSwimmers', page([savedSwimmer('ada', 'Ada Doe')]));
  mockApi('get', '/swims/ada', page([swimOf('ada')]));
  mockApi('put', '/users/me/savedSwimmers/ada/ownTimes', async ({ request }) => {
    saved.push(...(await request.json()).times);
    return { ok: true };
  });
});

test('a time that may be an official swim is asked about once', async () => {
  const time = {
    id: '3f0c1c0e-8a55-4c5e-9d55-0d6f4a8b7c11',
    event: '100 FR',
    course: 'SCY',
    timeCs: 6520,
    date: '2026-11-01',
    meetName: null,
  };
  const stored = () => ({ ...time, swimmerId: 'ada', ...saved[0] });
  mockApi('get', '/users/me/ownTimes', () => page([stored()]));
  mockApi('patch', '/users/me/ownTimes/:id', async ({ request }) => {
    saved.push(await request.json());
    return stored();
  });
  await renderApp('/swimmers/ada');
  await press('Check');
  await screen.findByText('Until you answer, only the official swim counts.');
  await press('Two swims: keep both');
  await waitFor(() => expect(saved).toEqual([{ separateFrom: ['2026-11-14/6520'] }]));
  expect(screen.queryByText(/may be in the official results/)).toBeNull();
});

test('mending a paste does not save its good lines again', async () => {
  await renderApp('/swimmers/ada/times');
  await press('Paste several', 'tab');
  await type('Date and course, where a line has none', '11/14/26');
  await type('Times', '50 free 32.31\n100 bak 1:19.88');
  await press('Save 1 time');
  await screen.findByText('Saved');
  await type('Times', '12/5/26\n50 free 32.31\n100 back 1:19.88');
  await press('Save 1 time');
  await waitFor(() =>
    expect(saved.map(({ event, date }) => `${event} ${date}`)).toEqual([
      '50 FR 2026-11-14',
      '100 BK 2026-12-05',
    ]),
  );
});

test('a birthday after a swim is refused', async () => {
  await renderApp('/swimmers/ada/edit');
  await type('Birthday', '12/1/26');
  await press('Save birthday');
  expect(await screen.findByText('A birthday must be before the swim of Nov 14, 2026')).toBeOnTheScreen();
});

// Core's own tests run without the Babel preset, which rewrites regular expressions for the phone.
test.each([
  '100 Free 1:05.20 11/14',
  '100 FR\t1:05.20\t28\tSCY\t11/14/2026',
  'Fall Classic - 11/14/2026\nEvent 1 Girls 11-12 100 Yard Freestyle\n1 Brook, Ann 12 OTTR 1:01.20 1:00.07\n2 Doe, Ada 12 OTTR 1:07.00 1:05.20',
])('%j is read as the phone is built', (text) => {
  const defaults = { name: 'Ada Doe', course: 'SCY', date: null, today: '2027-01-06', birthday: null };
  expect(readPastedTimes(text, defaults)).toMatchObject([{ time: { timeCs: 6520, date: '2026-11-14' } }]);
});
