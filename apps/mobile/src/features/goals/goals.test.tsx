import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { getDefaultStore } from 'jotai';
import { outboxAtom } from '@/sync/outbox';
import { savedSwimmer } from '../../../test/family';
import { mockApi, network, page } from '../../../test/mock-api';
import { renderApp } from '../../../test/render-app';
import { press, type } from '../../../test/user';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///plan.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const SWIMMER = savedSwimmer('zoe', 'Zoë <b>Łęcka', { revision: 0, isPrivate: true });

const unsentCalls = () =>
  getDefaultStore()
    .get(outboxAtom)
    .map(({ call }) => call);

beforeEach(() => mockApi('get', '/users/me/savedSwimmers', page([SWIMMER])));

test('a time goal made with no signal starts from a typed time and must be faster than it', async () => {
  await renderApp('/goals/new');
  await type('Starting time', '3200');
  network.isUp = false;
  await press('A time', 'tab');
  await type('Target time', '32.50');
  await press('Save goal');
  expect(
    await screen.findByText('The target must be faster than the starting time, 32.00'),
  ).toBeOnTheScreen();

  await press('A drop', 'tab');
  await type('Drop', '2.5');
  await press('percent', 'tab');
  await press('Save goal');
  expect(await screen.findByText('Target 31.20')).toBeOnTheScreen();
  expect(screen.getByText('0.80 to go, about 0.40 a length')).toBeOnTheScreen();
});

test('an IMX plan is printed with the name as text, and shared', async () => {
  mockApi('put', '/users/me/imxGoals/:id', async ({ request }) => {
    const goal = await request.json();
    mockApi('get', '/users/me/imxGoals', page([goal]));
    return goal;
  });
  await renderApp('/goals/imx', { premium: true });
  await type('Target score', '2000');
  const needed = (await screen.findByLabelText('Needed 500 Free time')).props.value;
  await press('Save goal');
  await press('Export PDF');

  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith('file:///plan.pdf', expect.anything()));
  const { html } = printToFileAsync.mock.calls[0][0];
  for (const text of ['>2000<', '>500 Free<', `>${needed}<`, 'Zoë &#60;b&#62;Łęcka'])
    expect(html).toContain(text);
  expect(html).not.toContain('<b>');
});

test('a double tap saves one IMX goal, and archives it once', async () => {
  async function doubleTap(name) {
    const button = await screen.findByRole('button', { name });
    // Both taps come before the screen is drawn again.
    await act(async () => {
      await fireEvent.press(button);
      await fireEvent.press(button);
    });
  }
  await renderApp('/goals/imx', { premium: true });
  await type('Target score', '2000');
  await screen.findByLabelText('Needed 500 Free time');
  network.isUp = false;
  await doubleTap('Save goal');
  await doubleTap('Archive');
  await waitFor(() => expect(unsentCalls()).toHaveLength(2));
  expect(unsentCalls()).toMatchObject([{ body: { targetScore: 2000 } }, { body: { status: 'archived' } }]);
});

test('a link to edit an IMX goal that is gone says so', async () => {
  await renderApp('/goals/imx?goalId=gone');
  expect(await screen.findByText('No such goal')).toBeOnTheScreen();
});
