import type { UnreadLine } from '@swimtrack/api/file-rows';
import { countOf } from '@swimtrack/core/numbers';
import { useState } from 'react';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { joinFacts } from '@/ui/wording';

const LINES_AT_A_TIME = 50;

/** Says how many lines of a file were not understood, and shows them on a tap. */
export function UnreadLines({ lines }: { lines: readonly UnreadLine[] }) {
  const [shown, setShown] = useState(0);
  if (lines.length === 0) return null;
  const showMore = () => setShown(shown + LINES_AT_A_TIME);
  return (
    <>
      <Notice action={<Button kind="quiet" label="Show" spokenLabel="Show the lines" onPress={showMore} />}>
        {countOf(lines.length, 'line')} could not be read, and {lines.length === 1 ? 'is' : 'are'} left out.
      </Notice>
      {shown > 0 && (
        <Sheet title="Lines left out" onClose={() => setShown(0)}>
          <Card flush>
            {lines.slice(0, shown).map(({ page, text, reason }, at) => (
              <ListRow
                key={at}
                first={at === 0}
                title={text}
                subtitle={joinFacts(page !== null && `Page ${page}`, reason)}
              />
            ))}
          </Card>
          {shown < lines.length && <Button kind="secondary" label="Show more" onPress={showMore} />}
        </Sheet>
      )}
    </>
  );
}
