import { screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { savedSwimmer, swimOn } from '../../../../test/family';
import { mockApi, network, page } from '../../../../test/mock-api';
import { renderApp } from '../../../../test/render-app';
import { press, type } from '../../../../test/user';
import { sheetRecords } from '../record-board/sheet-records';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///report.pdf' })) }));

const NAME = 'Ada <b>Test';

beforeEach(() => {
  mockApi('get', '/users/me/savedSwimmers', page([savedSwimmer('ada', NAME)]));
  mockApi(
    'get',
    '/swims/ada',
    page([swimOn('ada', 'b', '2026-12-05', 6350), swimOn('ada', 'a', '2026-11-14', 6500)]),
  );
});

test('a group given with no signal survives a relaunch', async () => {
  await renderApp('/swimmers/roster?edit=ada', { premium: true });
  await type('Training group', 'Gold');
  network.isUp = false;
  await press('Save');
  await screen.findByRole('button', { name: 'Training group: All groups' });

  await screen.unmount();
  await renderApp('/swimmers/roster', { premium: true });
  await screen.findByText('Gold');
});

test('a name stays text in the page that a phone prints', async () => {
  await renderApp('/swimmers/report', { premium: true });
  await screen.findByText('100% best times');
  await press('Print or share');
  await waitFor(() => expect(printToFileAsync).toHaveBeenCalled());
  const [[{ html }]] = printToFileAsync.mock.calls;
  expect(html).toContain('Ada &#60;b&#62;Test');
  expect(html).toContain('dropped 1.50');
  expect(html).not.toContain('<b>');
});

test('a sheet of records corrects its own earlier rows, keeps the others, and names an impossible one', () => {
  const record = (holder, timeCs) => ({
    sex: 'F',
    ageMin: 11,
    ageMax: 12,
    event: '100 FR',
    course: 'SCY',
    date: null,
    holder,
    timeCs,
  });
  const held = [record('Old Timer', 5200), record('Left Since', 6100), record('Same Again', 6300)];
  const rows = [record('Timer, Old', 6200), record('Same Again', 6300), record('Slip', 620)];
  expect(sheetRecords(rows, held)).toMatchObject({
    added: [rows[0]],
    replaced: [held[0]],
    unread: [{ text: '100 Free SCY 6.20 Slip' }],
  });
});
