import { screen, waitFor } from '@testing-library/react-native';
import { mockApi, page, refusal } from '../../../../test/mock-api';
import { renderApp, USER } from '../../../../test/render-app';
import { press, type } from '../../../../test/user';

test('a new account is asked who swims, and skipping the rest still saves them', async () => {
  const saved = [];
  mockApi('post', '/auth/signup', { token: 'token', user: USER });
  mockApi('get', '/swimmers', page([]));
  mockApi('put', '/users/me/privateSwimmers/:id', async ({ request }) => {
    saved.push(await request.json());
    return refusal(503, 'unavailable', 'The server is busy');
  });
  await renderApp('/swimmers', { signedIn: false });
  await press('Create an account');
  await type('Email', USER.email);
  await type('Password', 'lane-four-finals');
  await press('Create account');

  await press('Next');
  expect(await screen.findByText("Type the swimmer's name")).toBeOnTheScreen();
  await type('Name', 'Ada Brookvale');
  await press('Girls / Women', 'tab');
  await type('Birthday', '3/14/2014');
  await press('Next');
  await screen.findByText('Where do they swim?');
  await press('Skip');
  await screen.findByText('Bring their times');
  await press('Skip');

  expect(await screen.findByText('Pick a meet to aim for')).toBeOnTheScreen();
  await waitFor(() =>
    expect(saved[0]).toMatchObject({ name: 'Ada Brookvale', birthday: '2014-03-14', lsc: null }),
  );
});
