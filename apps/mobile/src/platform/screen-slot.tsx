import type { ReactElement } from 'react';

/** Holds a screen. On a phone, every screen's code is already there. */
export const screenSlot = ({ children }: { children: ReactElement }) => children;
