import { useState, type ReactNode } from 'react';

interface PanesProps {
  state: { index: number; routes: readonly { key: string }[] };
  descriptors: Record<string, { render: () => ReactNode }>;
  /** Draws a screen even if it has never been in front. */
  eager?: boolean;
}

/** A screen that a link has put underneath is not drawn until the user goes back to it. */
function Pane({ isInFront, eager, children }: { isInFront: boolean; eager?: boolean; children: ReactNode }) {
  const [wasSeen, setSeen] = useState(isInFront);
  if (isInFront && !wasSeen) setSeen(true);
  return (
    <div className={wasSeen ? 'box pane seen' : 'box pane'} aria-hidden={!isInFront}>
      {(eager || wasSeen) && children}
    </div>
  );
}

/** A navigator's screens. Those behind keep their layout and scroll position, so going back is quick. */
export const Panes = ({ state, descriptors, eager }: PanesProps) => (
  <div className="box panes">
    {state.routes.map(({ key }, at) => (
      <Pane key={key} isInFront={at === state.index} eager={eager}>
        {descriptors[key]?.render()}
      </Pane>
    ))}
  </div>
);
