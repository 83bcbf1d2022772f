import { expect, test } from 'vitest';
import { openStores } from './account/stores/stores.ts';
import { readSettings } from './settings.ts';

const PAGES = { TERMS_URL: 'https://swim.example/terms', PRIVACY_URL: 'https://swim.example/privacy' };
const APPLE = {
  APPLE_BUNDLE_ID: 'com.example.swim',
  APPLE_APP_ID: '42',
  APPLE_PRODUCT_IDS: 'monthly, yearly',
};

test('by default no proxy is trusted and no service is on', () => {
  expect(readSettings({ SMTP_URL: '', PATH: '/bin' })).toEqual({});
});

test('a half-made or mistyped setting stops the server and names the variable', async () => {
  expect(() => readSettings({ SMTP_URL: 'smtps://mail.example' })).toThrow(
    'MAIL_FROM is not set; PUBLIC_URL is not set',
  );
  expect(() => readSettings({ PUBLIC_URL: 'swim.example' })).toThrow('PUBLIC_URL must start with https://');
  expect(() => readSettings({ TRUSTED_PROXIES: 'yes' })).toThrow('TRUSTED_PROXIES must be a whole number');
  expect(() => readSettings({ ...APPLE, ...PAGES })).toThrow('APPLE_ROOT_CERTIFICATES is not set');

  const settings = readSettings({ ...APPLE, ...PAGES, APPLE_ROOT_CERTIFICATES: 'missing.cer' });
  expect(settings.apple).toMatchObject({
    appId: 42,
    productIds: ['monthly', 'yearly'],
    checksRevocation: true,
  });
  await expect(openStores(settings)).rejects.toThrow(/App Store settings.*missing\.cer/);
});

test('Premium cannot be both given to everyone and sold', () => {
  expect(readSettings({ PREMIUM_FOR_ALL: 'true' })).toEqual({ premiumForAll: true });
  expect(() => readSettings({ PREMIUM_FOR_ALL: 'true', ...APPLE })).toThrow('what APPLE_BUNDLE_ID sells');
  expect(() => readSettings({ PREMIUM_FOR_ALL: '1', GOOGLE_PACKAGE_NAME: 'swim' })).toThrow(
    'what GOOGLE_PACKAGE_NAME sells',
  );
});
