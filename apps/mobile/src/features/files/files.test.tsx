import { act, screen, waitFor } from '@testing-library/react-native';
import { mockFamily } from '../../../test/family';
import { mockApi, network } from '../../../test/mock-api';
import { renderApp } from '../../../test/render-app';
import { press } from '../../../test/user';
import { redirectSystemPath } from './opening/open-with';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ uri: 'file:///cache/1.pdf', name: 'winter.pdf' }] }),
}));
jest.mock('expo-file-system', () => ({
  File: class {
    constructor(uri) {
      this.size = uri.endsWith('video') ? 2 ** 30 : 3;
    }
    name = 'shared.pdf';
    bytes = async () => new TextEncoder().encode('PDF');
  },
}));

const nulls = (names) => Object.fromEntries(names.split(' ').map((name) => [name, null]));
const empty = (names) => Object.fromEntries(names.split(' ').map((name) => [name, []]));

const ADA = {
  ...{ name: 'Ada Rungley', sex: 'F', age: 12, team: 'Otters', meet: 0 },
  ...nulls('givenName familyName preferredName teamCode lsc birthDate birthYear memberId group'),
};
const swim = (event, timeCs, date = '2026-12-12') => ({
  ...{ ...ADA, swimmer: 0, event, course: 'SCY', round: 'final', timeCs, date },
  ...{ dq: false, leadOff: false, place: 3, splits: null },
});
const RESULTS = {
  ...{ kind: 'results', format: 'printed', skipped: {}, swimmers: [ADA] },
  ...empty('entries standards events sessions records questions notes'),
  ...nulls('eventFile publication'),
  meets: [
    {
      name: 'Winter Invite',
      startDate: '2026-12-12',
      course: 'SCY',
      ...nulls('endDate ageDate altitudeFeet'),
    },
  ],
  swims: [swim('100 FR', 6400), swim('50 BK', 3600), swim('50 FL', 3400, '2027-03-01')],
  unread: [{ page: 2, text: '4 Rungley, Ada 12', reason: 'it has no time' }],
};

beforeEach(() => {
  mockFamily();
  mockApi('post', '/files/read', async ({ request }) => ((await request.text()) === 'PDF' ? RESULTS : {}));
});

test('only the ticked swims of a picked file are kept, and a failed try loses nothing', async () => {
  const sent = [];
  mockApi('put', '/users/me/keptFiles/:id', async ({ request }) => {
    sent.push(await request.json());
    return { ok: true };
  });
  await renderApp('/swimmers/files');
  await press('Open a file');
  await screen.findByText('Best, dropped 1.20');
  expect(screen.getByText(/^Can't be kept: Mar 1, 2027 is in the future/)).toBeOnTheScreen();
  expect(screen.getByText('1 line could not be read, and is left out.')).toBeOnTheScreen();
  await press(/^50 Back/, 'checkbox');

  network.isUp = false;
  await press('Keep 1 swim');
  await screen.findByText(/^Couldn’t keep them all. Needs a connection/);
  network.isUp = true;
  await press('Keep 1 swim');
  await waitFor(() =>
    expect(sent).toMatchObject([
      { name: 'winter.pdf', swims: [{ swimmerId: 'ada', timeCs: 6400, place: 3 }] },
    ]),
  );
  await screen.findByText('Kept 1 swim for Ada Rungley');
});

test('a file handed over by another app opens its review, and other links pass through', async () => {
  await renderApp('/swimmers');
  expect(redirectSystemPath({ path: 'swimtrack://tools' })).toBe('swimtrack://tools');
  await act(async () => redirectSystemPath({ path: 'content://downloads/7' }));
  expect(await screen.findByText('Dec 12, 2026 · SCY · shared.pdf')).toBeOnTheScreen();
});

test('a handed-over file that is too large is refused unread', async () => {
  await renderApp('/swimmers');
  await act(async () => redirectSystemPath({ path: 'content://downloads/video' }));
  expect(await screen.findByText(/A file may be at most 25 MB/)).toBeOnTheScreen();
});
