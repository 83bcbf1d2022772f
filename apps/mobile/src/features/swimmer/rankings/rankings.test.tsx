import { fireEvent, screen, within } from '@testing-library/react-native';
import { savedSwimmer, swimOf } from '../../../../test/family';
import { mockApi, network, page } from '../../../../test/mock-api';
import { renderApp } from '../../../../test/render-app';

const swimmer = (id, name) =>
  savedSwimmer(id, name, { teamId: 'seals', teamName: 'Seals', lsc: 'PC', zone: 'Western' });

const rank = (scope, place, more) => ({
  swimmerId: 'ada',
  event: '100 FR',
  course: 'SCY',
  scope,
  rank: place,
  of: 41,
  ageGroup: '11-12',
  season: '2026-2027',
  percentile: 80,
  tied: false,
  official: false,
  within: null,
  withinName: null,
  timeCs: 6520,
  ...more,
});

beforeEach(() => {
  mockApi('get', '/users/me/savedSwimmers', page([swimmer('ada', 'Ada Doe'), swimmer('bea', 'Bea Roe')]));
  mockApi('get', '/swims/:id', ({ params }) =>
    page([swimOf(params.id, { timeCs: params.id === 'ada' ? 6520 : 6489 })]),
  );
});

test('ranks name both teams after a transfer, and stay on the device with no signal', async () => {
  const ranks = [
    rank('national', 812, { of: null, percentile: null, official: true }),
    rank('team', 3, { within: 'otters', withinName: 'Otters', percentile: 92, tied: true }),
    rank('team', 8, { within: 'seals', withinName: 'Seals', timeCs: 6600 }),
  ];
  mockApi('get', '/rankings', { ...page(ranks), seasons: ['2026-2027'] });
  await renderApp('/swimmers/ada?tab=rankings');
  expect(await screen.findByText('T-3rd of 41 on this server · Top 8%')).toBeOnTheScreen();

  network.isUp = false;
  await renderApp('/swimmers/ada?tab=rankings');
  const card = within(await screen.findByTestId('ranks 100 FR 11-12'));
  for (const text of ['812th', 'Official', 'Otters', 'Seals']) expect(card.getByText(text)).toBeOnTheScreen();
});

test('a server with one LSC shows no national or zone rank', async () => {
  const ranks = [...['national', 'zone', 'lsc'].map((scope) => rank(scope, 1)), rank('team', 1, { of: 9 })];
  const wider = ['national', 'lsc'].map((scope, at) => rank(scope, 2, { event: '50 FR', of: 60 - at }));
  mockApi('get', '/rankings', { ...page([...ranks, ...wider]), seasons: ['2026-2027'] });
  await renderApp('/swimmers/ada?tab=rankings');
  const card = within(await screen.findByTestId('ranks 100 FR 11-12'));
  expect(card.getAllByText('1st')).toHaveLength(2);
  expect(screen.queryByText(/National|Zone/)).toBeNull();
  expect(screen.getByText('All on this server')).toBeOnTheScreen();
});

test('a comparison opens on two saved swimmers, and a free account cannot add a third', async () => {
  await renderApp('/swimmers/compare');
  expect(await screen.findByLabelText('Bea Roe, 100 Free, 1:04.89, fastest')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ada Doe, 100 Free, 1:05.20, +0.31')).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', { name: 'Add swimmer' }));
  expect(await screen.findByText('The free plan allows 2 swimmers side by side.')).toBeOnTheScreen();
});
