import { fireEvent, screen } from '@testing-library/react-native';
import { network } from '../../../test/mock-api';
import { renderApp } from '../../../test/render-app';
import { press, type } from '../../../test/user';

async function openOffline(url) {
  network.isUp = false;
  await renderApp(url, { signedIn: false });
}

test('points are answered signed out and offline, and only a finished mistake is objected to', async () => {
  await openOffline('/tools/fina-points');
  await type('Base time', '4700');
  await type('Time', '1:0');
  expect(screen.queryByText(/^Type a time such as/)).toBeNull();
  await type('Time', '1:75');
  expect(screen.getByText(/^Type a time such as/)).toBeOnTheScreen();
  await type('Time', '52');
  expect(screen.getByText('738')).toBeOnTheScreen();
});

test('a time is read for its event', async () => {
  await openOffline('/tools/imx');
  await type('200 IM', '2.30');
  expect(screen.getByText('Reads as 2:30.00')).toBeOnTheScreen();
  await type('200 IM', '28.31');
  expect(screen.getByText('28.31 is too fast for a 200 IM')).toBeOnTheScreen();
});

test('typed swimmers make a relay once there are four, and a bad time is not saved', async () => {
  await openOffline('/tools/relays');
  await fireEvent.press(screen.getByRole('tab', { name: 'Free' }));
  await press('Add a swimmer');
  await type('Name', 'Ada');
  await type('50 Free SCY', '30.123');
  await press('Save and add another');
  expect(await screen.findByText(/^Type a time such as/)).toBeOnTheScreen();

  for (const [name, time] of Object.entries({ Ada: '3000', Bo: '31.00', Cleo: '32', Dot: '33.5' })) {
    expect(screen.getByText('Need 4 swimmers with times')).toBeOnTheScreen();
    await type('Name', name);
    await type('50 Free SCY', time);
    await press('Save and add another');
  }
  expect(await screen.findByText('2:06.50')).toBeOnTheScreen();

  await type('Name', ' ada ');
  await press('Save and add another');
  expect(await screen.findByText(/^Already on the list/)).toBeOnTheScreen();
});

test('there is no 800 medley relay', async () => {
  await openOffline('/tools/relays');
  await fireEvent.press(screen.getByRole('tab', { name: 'Free' }));
  await press('Distance: 200');
  await press('800');
  await fireEvent.press(screen.getByRole('tab', { name: 'Medley' }));
  await press('Distance: 400');
  expect(screen.queryByText('800')).toBeNull();
});

test('a 100 IM is not converted to long course', async () => {
  await openOffline('/tools/converter');
  await press('Event: 100 Free');
  await press('100 IM');
  await type('Time', '11520');
  expect(screen.getByText('100 IM is not swum in LCM')).toBeOnTheScreen();
});
