import { Fragment, useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Section } from '@/ui/layout';
import { Text } from '@/ui/text';

const MORE_AT_A_TIME = 50;

interface ShortListProps<Item> {
  title: string;
  note?: string;
  items: readonly Item[];
  /** How many show until more are asked for. */
  first?: number;
  children: (item: Item, isFirst: boolean) => ReactNode;
}

/** A section that shows the start of a list that may be long. It draws nothing for an empty one. */
export function ShortList<Item>({ title, note, items, first = 8, children }: ShortListProps<Item>) {
  const [shown, setShown] = useState(first);
  if (items.length === 0) return null;
  const more = Math.min(MORE_AT_A_TIME, items.length - shown);
  return (
    <Section title={title}>
      {note ? (
        <Text variant="small" tone="muted">
          {note}
        </Text>
      ) : null}
      <Card flush>
        {items.slice(0, shown).map((item, at) => (
          <Fragment key={at}>{children(item, at === 0)}</Fragment>
        ))}
      </Card>
      {more > 0 && (
        <Button
          kind="quiet"
          label={`Show ${more} more`}
          spokenLabel={`Show ${more} more: ${title}`}
          onPress={() => setShown(shown + more)}
        />
      )}
    </Section>
  );
}
