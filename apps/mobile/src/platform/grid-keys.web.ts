import type { KeyboardEvent } from 'react';
import type * as Native from './grid-keys';

const STEPS: Partial<Record<string, [down: number, across: number]>> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
  PageUp: [-10, 0],
  PageDown: [10, 0],
  Home: [-Infinity, 0],
  End: [Infinity, 0],
};

export const gridKeys: typeof Native.gridKeys = ({ onMove, onToggle, onOpen }) => ({
  tabIndex: 0,
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    const step = STEPS[event.key];
    const isOnButton = event.target instanceof Element && event.target.closest('button') !== null;
    const action = isOnButton ? undefined : { ' ': onToggle, Enter: onOpen }[event.key];
    if (event.altKey || event.ctrlKey || event.metaKey || !(step ?? action)) return;
    event.preventDefault();
    // A cell that was clicked has the focus, and may soon be scrolled away.
    event.currentTarget.focus();
    if (step) onMove(...step);
    else if (!event.repeat) action?.();
  },
});
