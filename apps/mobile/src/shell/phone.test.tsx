import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { offerUpgrade } from '@/sync/upgrade-offer';
import { mockFamily, swimOf } from '../../test/family';
import { mockApi, page } from '../../test/mock-api';
import { renderApp } from '../../test/render-app';
import { press } from '../../test/user';

const heading = (name) => screen.findByRole('heading', { name });

beforeEach(mockFamily);

test('going back closes a sheet, and asks before a form loses what was typed', async () => {
  await renderApp('/swimmers');
  await press('Add a swimmer');
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Bea');
  await act(async () => router.back());
  await heading('Discard changes?');
  await fireEvent(screen.getByLabelText('Discard changes?'), 'requestClose');
  expect(screen.queryByText('Discard changes?')).toBeNull();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bea');

  await press('Back');
  await press('Discard');
  expect(await heading('Swimmers')).toBeOnTheScreen();
});

test('a sheet that opens over another waits its turn on iOS, which would otherwise drop it', async () => {
  await renderApp('/tools/converter');
  await press(/^Method/);
  await act(async () => offerUpgrade('A write was refused.'));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.queryAllByText('A write was refused.')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  await press(/^Colorado/);
  expect(await screen.findByText('A write was refused.')).toBeOnTheScreen();
});

test('a quick tap on a chart picks the swim under the finger', async () => {
  const later = { id: 'later', date: '2026-12-12', meetId: 'winter', meetName: 'Winter Open', timeCs: 6400 };
  mockApi('get', '/swims/ada', page([{ ...swimOf('ada'), ...later }, swimOf('ada')]));
  await renderApp('/swimmers/ada/progression?event=100%20FR&course=SCY');
  const chart = await screen.findByRole('img', { name: /^Chart of 2 swims/ });
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 340, height: 260 } } });
  // As a phone orders them when the finger lifts within 130 ms: the release comes after the press.
  await fireEvent(chart.children.at(-1), 'pressIn', { nativeEvent: { locationX: 300, locationY: 100 } });
  await fireEvent.press(chart.children.at(-1));
  expect(screen.getByTestId('selected-swim')).toHaveTextContent(/Winter Open/);
});
