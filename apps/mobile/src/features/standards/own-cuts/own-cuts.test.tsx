import { screen, waitFor } from '@testing-library/react-native';
import { mockFamily } from '../../../../test/family';
import { mockApi, page, refusal } from '../../../../test/mock-api';
import { renderApp } from '../../../../test/render-app';
import { press, type } from '../../../../test/user';

const ID = '5f0c1c0e-6b1a-4c7e-9d55-0a4f3f1b2c3d';
const cut = (event, timeCs) => ({
  ...{ sex: 'F', ageMin: 11, ageMax: 12, course: 'SCY', level: 'Qualifying', ceilingCs: null },
  ...{ event, timeCs },
});
const STATE = { id: ID, name: 'Pine State', times: [cut('50 FR', 2919), cut('100 FR', 11379)] };

beforeEach(mockFamily);

test('mending a time that looks wrong sends that time alone', async () => {
  let sent;
  mockApi('get', '/users/me/ownStandards', page([STATE]));
  mockApi('patch', `/users/me/ownStandards/${ID}`, async ({ request }) => {
    sent = await request.json();
    return refusal(503, 'unavailable', 'Try later');
  });
  await renderApp(`/standards/own?id=${ID}`);
  await press('Girls 11-12 SCY 100 Free: 1:53.79, looks wrong');
  await type('Cut', '10379');
  await press('Use this time');
  expect(screen.getByText(/^2 times in all/)).toBeOnTheScreen();
  await press('Save changes');
  await waitFor(() => expect(sent).toEqual({ put: [cut('100 FR', 6379)], remove: [] }));
});

test('the shared standards show while own cuts cannot be loaded', async () => {
  mockApi('get', '/users/me/ownStandards', () => refusal(404, 'not_found', 'An older server'));
  await renderApp('/standards');
  expect(await screen.findByLabelText('Qualifying 1:04.89')).toBeOnTheScreen();
});
