import { screen } from '@testing-library/react-native';
import { mockApi, page } from '../../../test/mock-api';
import { renderApp } from '../../../test/render-app';
import { press, type } from '../../../test/user';

test('an LSC is found by typing its name', async () => {
  mockApi('get', '/swimmers', page([]));
  await renderApp('/swimmers');
  await type('Search by name', 'Ada');
  await press('LSC: Any LSC');
  await type('Search the list', 'pacific n');
  expect(screen.queryByText('PC')).toBeNull();
  await press(/^PN/);
  expect(screen.getByRole('button', { name: 'LSC: PN' })).toBeOnTheScreen();
});
