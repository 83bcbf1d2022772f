import type { ReactElement } from 'react';

/** The router draws nothing while a screen downloads, so index.html puts a spinner in an empty slot. */
export const screenSlot = ({ children }: { children: ReactElement }) => (
  <div className="slot">{children}</div>
);
