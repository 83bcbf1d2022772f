import { screen, waitFor } from '@testing-library/react-native';
import { user } from '../../../../test/release-0.1/account.json';
import answers from '../../../../test/release-0.1/answers.json';
import device from '../../../../test/release-0.1/device.json';
import { deviceItems } from '../../test/device';
import { mockApi, page } from '../../test/mock-api';
import { renderApp } from '../../test/render-app';

const unsentKeys = () => [...deviceItems.keys()].filter((key) => key.startsWith('outbox/'));

test("the writes that release 0.1's app left unsent are shown, and then sent in order", async () => {
  for (const [key, value] of Object.entries(device)) deviceItems.set(key, value);
  const calls = unsentKeys().map((key) => JSON.parse(device[key]).call);
  const sent = [];
  let letThrough;
  const isLetThrough = new Promise((resolve) => (letThrough = resolve));
  mockApi('get', '/users/me/savedSwimmers', answers['/users/me/savedSwimmers']);
  mockApi('get', '/swims/:id', page([]));
  for (const { method, path } of calls)
    mockApi(method, path, async ({ request }) => {
      await isLetThrough;
      sent.push({ method, path, body: await request.json() });
      return { ok: true };
    });

  await renderApp(`/swimmers/${calls[0].path.split('/').at(-1)}`, { user });
  expect((await screen.findAllByText('52.33'))[0]).toBeOnTheScreen();

  letThrough();
  await waitFor(() => expect(unsentKeys()).toEqual([]));
  expect(sent).toEqual(calls.map((call) => ({ body: {}, ...call })));
});
