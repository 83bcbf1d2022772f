import type { KeyboardEvent } from 'react';
import type * as Native from './space-key';

/** React Native for Web lets Space press a button, but not a tick box or a tab. */
export const pressOnSpace: typeof Native.pressOnSpace = (role, onPress) => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ' || role === 'button' || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  },
});
