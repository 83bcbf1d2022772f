export interface GridKeys {
  /** By rows and columns. The grid stops a step that leads past its edge. */
  onMove: (down: number, across: number) => void;
  onToggle: () => void;
  onOpen: () => void;
}

/** Props that make a view one stop for the keyboard, with its own keys. A phone's system moves the focus itself. */
export const gridKeys = (_keys: GridKeys): object => ({});
