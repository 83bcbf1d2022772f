import { API_VERSION } from '@swimtrack/api/endpoint';
import { screen, waitFor } from '@testing-library/react-native';
import device from '../../../../test/release-0.1/device.json';
import { user } from '../../../../test/release-0.1/account.json';
import { deviceItems } from '../../test/device';
import { mockFamily, savedSwimmer } from '../../test/family';
import { mockApi, network, page, refusal } from '../../test/mock-api';
import { renderApp } from '../../test/render-app';

const shown = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

test("a newer server's extra fields are ignored, and an answer that cannot be read asks for an update", async () => {
  network.serverVersion = API_VERSION + 1;
  mockFamily();
  mockApi('get', '/users/me/savedSwimmers', page([savedSwimmer('ada', 'Ada Rungley', { cap: 'red' })]));
  await renderApp('/swimmers/ada');
  await shown('1:05.20');
  expect(screen.queryByText(/Update the app/)).toBeNull();

  mockApi('get', '/records', { lists: [] });
  await renderApp('/records');
  await shown(/Update the app/);
});

test('a call that an older server lacks says that it is too old, and a removal is not taken as done', async () => {
  network.serverVersion = API_VERSION - 1;
  const [key, write] = Object.entries(device).find(([, json]) => json.includes('delete the time'));
  deviceItems.set(key, write);
  const lacking = jest.fn(() => refusal(404, 'not_found', 'The API has no DELETE /api/users/me/ownTimes/1'));
  mockApi('delete', '/users/me/ownTimes/:id', lacking);
  await renderApp('/standards', { user });
  await shown(/^This server is too old/);
  await waitFor(() => expect(deviceItems.get(key)).toContain('too old'));
});
