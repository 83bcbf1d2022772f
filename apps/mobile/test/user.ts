import { act, fireEvent, screen } from '@testing-library/react-native';

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

/** Where a screen beneath, or the one behind a sheet, has a button of the same name. */
export const pressTopmost = async (name) =>
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

export const pass = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
