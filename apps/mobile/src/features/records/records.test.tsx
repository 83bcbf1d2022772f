import { fireEvent, screen, within } from '@testing-library/react-native';
import { mockApi, network, page } from '../../../test/mock-api';
import { renderApp } from '../../../test/render-app';

const mark = (timeCs, holder, facts = {}) => ({
  timeCs,
  holder,
  team: null,
  date: '2024-07-31',
  meet: null,
  ...facts,
});

function recordList(id, records, facts = {}) {
  const scope = { listId: id, course: 'LCM', sex: 'F', ageMin: null, ageMax: null, event: '100 FR' };
  return {
    ...{ id, name: `${id} records`, shortName: id, category: 'other', asOf: '2026-11', courses: ['LCM'] },
    ...{ publisher: null, confirmed: true, outOfDate: false, zone: null, lsc: null, note: null },
    ...facts,
    records: records.map((record) => ({ ...scope, tiedWith: [], previous: [], ...record })),
  };
}

const LISTS = [
  recordList('Otter', [
    { ...mark(5200, 'Nell Swift'), tiedWith: [mark(5200, 'Tia Even', { date: '2025' })] },
    { ...mark(22000, 'Bay Otters', { team: 'Bay Otters' }), event: '400 FR-R' },
  ]),
  recordList('Seal', [mark(5400, 'Olga Past'), { ...mark(4800, 'Abe Quick'), sex: 'M' }], {
    outOfDate: true,
  }),
  recordList('Pike', [{ ...mark(5300, 'Pia Pike'), tiedWith: [mark(5300, 'Pia Pike', { date: '2025' })] }]),
  recordList('Carp', [{ ...mark(5900, 'Cora Carp'), event: '100 BK' }]),
  recordList('Eel', [mark(5100, 'Eve Eel')], { outOfDate: true }),
  recordList('Yards', [{ ...mark(4600, 'Yara Yard'), course: 'SCY' }], { courses: ['SCY'] }),
];

beforeEach(() => {
  mockApi('get', '/records', page(LISTS));
  mockApi('get', '/records/:listId', ({ params }) => LISTS.find(({ id }) => id === params.listId));
});

test('a list shows ties and nameless relays, and stays offline where an unopened one needs a connection', async () => {
  await renderApp('/records', { signedIn: false });
  expect(await screen.findByText('No LSC records on this server')).toBeOnTheScreen();
  await fireEvent.press(screen.getByText('Otter records'));
  expect(await screen.findByRole('button', { name: /Nell Swift.*Tied by Tia Even.*2025/ })).toBeOnTheScreen();
  expect(screen.getAllByText(/Bay Otters/)).toHaveLength(1);

  network.isUp = false;
  await renderApp('/records/Otter', { signedIn: false });
  expect(await screen.findByText('Nell Swift')).toBeOnTheScreen();
  await renderApp('/records/Seal', { signedIn: false });
  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
});

test('compare sets two to four lists of one course and sex against the fastest', async () => {
  await renderApp('/records?view=compare', { signedIn: false });
  const bars = await screen.findByTestId('gap-bars');
  expect(bars).toHaveTextContent(
    /^OtterFastest52\.00Pike\+1\.00 · 1\.9 m53\.00Seal\+2\.00 · 3\.7 m54\.00Each/,
  );
  expect(screen.getByText(/100 Free record in Carp records/)).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'Yards' })).toBeNull();

  const toggle = (name) => fireEvent.press(screen.getByRole('checkbox', { name }));
  await toggle('Eel');
  expect(screen.getByRole('checkbox', { name: 'Eel' })).not.toBeChecked();
  await toggle('Carp');
  await toggle('Eel');
  expect(await within(await screen.findByTestId('gap-bars')).findByText('51.00')).toBeOnTheScreen();
  for (const name of ['Otter', 'Seal', 'Pike']) await toggle(name);
  expect(screen.getByText('Pick at least 2 lists')).toBeOnTheScreen();
});

test('a holder who equals their own record has tied with nobody', async () => {
  await renderApp('/records/Pike/100-FR', { signedIn: false });
  expect(await screen.findByText('Swam the same time again: 2025')).toBeOnTheScreen();
  expect(screen.queryByText(/Tied by/)).toBeNull();
});

test('a link that gives the search twice still opens', async () => {
  await renderApp('/records?q=swift&q=even', { signedIn: false });
  expect(await screen.findByDisplayValue('swift,even')).toBeOnTheScreen();
});
