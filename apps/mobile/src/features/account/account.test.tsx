import { requestPasswordReset } from '@swimtrack/api/account';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as iap from 'expo-iap';
import { router } from 'expo-router';
import { getDefaultStore } from 'jotai';
import { Linking, Platform, Share } from 'react-native';
import { relaySwimmersOnDeviceAtom } from '@/resources/relay-swimmers';
import { lapseSession } from '@/sync/session';
import { deviceItems, keychain } from '../../../test/device';
import { mockApi, network, refusal } from '../../../test/mock-api';
import { renderApp, USER } from '../../../test/render-app';
import { store, SUBSCRIPTION } from '../../../test/store';
import { pass, pressTopmost, type } from '../../../test/user';

jest.mock('expo-iap', () => jest.requireActual('../../../test/store').mockIap);

const STORE_NAME = Platform.OS === 'ios' ? 'apple' : 'google';
const PREMIUM = { plan: 'premium', premiumExpires: '2028-01-06T12:00:00.000Z' };
const OFFER = {
  ...{ apple: [SUBSCRIPTION], google: [SUBSCRIPTION], local: false },
  ...{ termsUrl: 'https://swim.example/terms', privacyUrl: 'https://swim.example/privacy' },
};
const PURCHASE = { productId: SUBSCRIPTION, purchaseState: 'purchased', purchaseToken: 'signed' };
const SUBSCRIBE = 'Subscribe for 24,99 € per year';

const shown = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const receipts = jest.fn();

function grantPremium() {
  mockApi('get', '/users/me/plan', PREMIUM);
  return PREMIUM;
}

beforeEach(() => {
  jest.clearAllMocks();
  store.owned = [];
  mockApi('get', '/purchases/offer', OFFER);
  mockApi('post', '/users/me/plan', async ({ request }) => {
    receipts(await request.json());
    return grantPremium();
  });
});

test('signing in says when the server is out of reach, and then keeps the token in the keychain alone', async () => {
  mockApi('post', '/auth/signin', { token: 'secret-token', user: USER });
  network.isUp = false;
  await renderApp('/sign-in', { signedIn: false });
  await fireEvent.changeText(screen.getByLabelText('Email'), USER.email);
  await fireEvent.changeText(screen.getByLabelText('Password'), 'lane-four-finals');
  await pressTopmost('Sign in');
  await shown("Can't sign in, try again");

  network.isUp = true;
  await pressTopmost('Sign in');
  expect(await screen.findByRole('heading', { name: 'Swimmers' })).toBeOnTheScreen();
  expect([...keychain.values()]).toEqual(['secret-token']);
  expect([...deviceItems.values()].join()).not.toContain('secret-token');
});

test('a cancelled, failed or pending purchase grants nothing, and an approval that comes later does', async () => {
  await renderApp('/account');
  await pressTopmost('Upgrade');
  await shown(/renews at the same price until you cancel/);
  await shown('Terms of use');

  iap.requestPurchase.mockImplementationOnce(async () => store.fail({ code: 'user-cancelled' }));
  await pressTopmost(SUBSCRIBE);
  await waitFor(() => expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeEnabled());
  expect(screen.queryByRole('alert')).toBeNull();
  expect(iap.requestPurchase.mock.calls[0][0].request[STORE_NAME]).toEqual(
    {
      apple: { sku: SUBSCRIPTION, appAccountToken: USER.id },
      google: {
        skus: [SUBSCRIPTION],
        subscriptionOffers: [{ sku: SUBSCRIPTION, offerToken: 'base' }],
        obfuscatedAccountId: USER.id,
      },
    }[STORE_NAME],
  );

  iap.requestPurchase.mockRejectedValueOnce({ code: 'network-error', message: 'The store is not answering' });
  await pressTopmost(SUBSCRIBE);
  await shown('The store is not answering');

  iap.requestPurchase.mockImplementationOnce(async () =>
    STORE_NAME === 'apple'
      ? store.fail({ code: 'deferred-payment' })
      : store.report({ ...PURCHASE, purchaseState: 'pending' }),
  );
  await pressTopmost(SUBSCRIBE);
  await shown(/waiting for approval or payment/);
  expect(receipts).not.toHaveBeenCalled();

  await pressTopmost('Close');
  await pass(1);
  await act(async () => store.report(PURCHASE));
  await shown('Active until Jan 6, 2028');
  expect(receipts.mock.calls).toEqual([[{ store: STORE_NAME, token: 'signed' }]]);
});

test('a purchase is finished only once the server has it, which the next launch sees to', async () => {
  await renderApp('/account');
  await pressTopmost('Upgrade');
  iap.requestPurchase.mockImplementationOnce(async () => {
    network.isUp = false;
    store.owned = [PURCHASE];
    store.report(PURCHASE);
  });
  await pressTopmost(SUBSCRIBE);
  await shown(/Your purchase is safe with the store/);
  expect(iap.finishTransaction).not.toHaveBeenCalled();

  await screen.unmount();
  network.isUp = true;
  await renderApp('/account');
  await waitFor(() => expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE }));
  await shown('Active until Jan 6, 2028');
});

test('restoring says when there is nothing, or it belongs to another account, and else brings Premium back', async () => {
  await renderApp('/account');
  await pressTopmost('Restore purchases');
  await shown('There is no active subscription to restore.');

  store.owned = [PURCHASE];
  mockApi('post', '/users/me/plan', () => refusal(403, 'forbidden', 'It was bought with another account.'));
  await pressTopmost('Restore purchases');
  await shown("Couldn't restore purchases. It was bought with another account.");
  expect(iap.finishTransaction).not.toHaveBeenCalled();

  mockApi('post', '/users/me/plan', grantPremium);
  await pressTopmost('Restore purchases');
  await shown('Active until Jan 6, 2028');
});

test("with this phone's store not set up, the sheet says what to do", async () => {
  mockApi('get', '/purchases/offer', { ...OFFER, [STORE_NAME]: [] });
  await renderApp('/account');
  await pressTopmost('Upgrade');
  await shown(new RegExp(`sold in the ${STORE_NAME === 'apple' ? 'Android' : 'iPhone'} app`));
  expect(iap.initConnection).not.toHaveBeenCalled();
});

test('Enter, pressed again while a reset link is being asked for, asks once', async () => {
  const asked = jest.fn(() => new Promise((answer) => setTimeout(answer, 5000, { canMail: true })));
  mockApi('post', requestPasswordReset.path, asked);
  await renderApp('/forgot-password', { signedIn: false });
  await type('Email', USER.email);
  for (let presses = 0; presses < 2; presses++) {
    await fireEvent(screen.getByLabelText('Email'), 'submitEditing');
    await pass(1);
  }
  await pass(5);
  await shown('Check your email');
  expect(asked).toHaveBeenCalledTimes(1);
});

describe('a screen that was open when the session ended', () => {
  async function signInAgainAs(user) {
    mockApi('post', '/auth/signin', { token: 'secret-token', user });
    await renderApp('/tools/converter');
    await type('Time', '1:11.11');
    await act(async () => lapseSession());
    await act(async () => router.push('/sign-in'));
    await type('Email', user.email);
    await type('Password', 'lane-four-finals');
    await pressTopmost('Sign in');
    await pass(1);
  }

  test('waits for the same account', async () => {
    await signInAgainAs(USER);
    expect(screen.getByDisplayValue('1:11.11')).toBeOnTheScreen();
  });

  test('is closed for another', async () => {
    await signInAgainAs({ id: 'user-2', email: 'sam@example.com' });
    expect(screen.getByRole('heading', { name: 'Swimmers' })).toBeOnTheScreen();
    expect(screen.queryByDisplayValue('1:11.11', { includeHiddenElements: true })).toBeNull();
  });
});

test.each(['/sign-up', '/account'])('the privacy policy opens from %s without an account', async (path) => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp(path, { signedIn: false });
  await fireEvent.press(await screen.findByText('Privacy policy'));
  await fireEvent.press(await screen.findByText('Read the full policy'));
  expect(openURL).toHaveBeenCalledWith(OFFER.privacyUrl);
});

test('the upgrade sheet checks the plan before it sells', async () => {
  await renderApp('/account');
  await shown('Free plan');
  await pass(1);
  grantPremium();
  await pressTopmost('Upgrade');
  await shown('You already have Premium.');
  expect(screen.queryByText(SUBSCRIBE)).toBeNull();
});

test('relay swimmers that were typed on this device move into the account', async () => {
  const typed = { id: 'relay-1', name: 'Noor', sex: 'F', age: 12, timesByCourse: { SCY: { '50 FR': 3120 } } };
  const saved = jest.fn();
  mockApi(
    'put',
    '/users/me/relaySwimmers/relay-1',
    async ({ request }) => (saved(await request.json()), typed),
  );
  getDefaultStore().set(relaySwimmersOnDeviceAtom, [typed]);
  await renderApp('/account');
  await waitFor(() => expect(saved.mock.calls).toEqual([[typed]]));
  expect(deviceItems.get('preference/relay-swimmers')).toBe('[]');
});

test("an invitation is drawn as a QR code and goes to the phone's share sheet", async () => {
  const url = 'https://swim.example/join?code=abc';
  mockApi('post', '/users/me/invites', { code: 'abc', url, expires: '2027-01-13T12:00:00.000Z' });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await renderApp('/sharing');
  await pressTopmost('Invite someone');
  expect(await screen.findByLabelText('QR code of the link')).toBeOnTheScreen();
  await pressTopmost('Send link');
  expect(share).toHaveBeenCalledWith({ message: url });
});
