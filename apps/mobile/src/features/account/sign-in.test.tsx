import { fireEvent, screen } from '@testing-library/react-native';
import { keychain } from '../../../test/device';
import { mockApi, network } from '../../../test/mock-api';
import { renderApp, USER } from '../../../test/render-app';

async function submitSignIn() {
  await renderApp('/sign-in', { signedIn: false });
  await fireEvent.changeText(screen.getByLabelText('Email'), USER.email);
  await fireEvent.changeText(screen.getByLabelText('Password'), 'lane-four-finals');
  await fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('signing in keeps the token in the keychain and opens Swimmers', async () => {
  mockApi('post', '/auth/signin', { token: 'secret-token', user: USER });
  await submitSignIn();
  expect(await screen.findByRole('heading', { name: 'Swimmers' })).toBeOnTheScreen();
  expect([...keychain.values()]).toEqual(['secret-token']);
});

test('an unreachable server is said plainly', async () => {
  network.isUp = false;
  await submitSignIn();
  expect(await screen.findByText("Can't sign in, try again")).toBeOnTheScreen();
});
