import { useState, type ReactNode } from 'react';

interface PanesProps {
  state: { index: number; routes: readonly { key: string }[] };
  descriptors: Record<string, { render: () => ReactNode }>;
}

function Pane({ isInFront, children }: { isInFront: boolean; children: ReactNode }) {
  const [wasSeen, setSeen] = useState(isInFront);
  if (isInFront && !wasSeen) setSeen(true);
  return (
    <div className={wasSeen ? 'pane seen' : 'pane'} aria-hidden={!isInFront}>
      {children}
    </div>
  );
}

/** The tabs' screens. Those behind keep their layout and scroll position, so going back is quick. */
export const Panes = ({ state, descriptors }: PanesProps) => (
  <div className="panes">
    {state.routes.map(({ key }, at) => (
      <Pane key={key} isInFront={at === state.index}>
        {descriptors[key]?.render()}
      </Pane>
    ))}
  </div>
);
