import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './button';
import { Chip } from './chip';
import { TextField } from './field';

test('a double tap acts once, and a tap that is meant is never lost', async () => {
  jest.useFakeTimers();
  const [save, tick] = [jest.fn(), jest.fn()];
  await render(
    <>
      <Button label="Save" onPress={save} />
      <Chip label="SCY" selected onPress={tick} />
      <TextField label="Name" />
    </>,
  );
  const tap = (name) => fireEvent.press(screen.getByText(name));

  await tap('Save');
  jest.advanceTimersByTime(200);
  await tap('Save');
  expect(save).toHaveBeenCalledTimes(1);

  jest.advanceTimersByTime(400);
  await tap('Save');
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Ada');
  await tap('Save');
  expect(save).toHaveBeenCalledTimes(3);

  await tap('SCY');
  await tap('SCY');
  expect(tick).toHaveBeenCalledTimes(2);
});
