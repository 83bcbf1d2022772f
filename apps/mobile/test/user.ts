import { act, fireEvent, screen } from '@testing-library/react-native';
import { forgetLastTap } from '@/ui/single-tap';

/** Tests tap far faster than people do, so two taps on one button would count as a double tap. */
function tap(element) {
  forgetLastTap();
  return fireEvent.press(element);
}

export const press = async (name, role = 'button') => tap(await screen.findByRole(role, { name }));

/** Where a screen beneath, or the one behind a sheet, has a button of the same name. */
export const pressTopmost = async (name) => tap((await screen.findAllByRole('button', { name })).at(-1));

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

export const pass = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
