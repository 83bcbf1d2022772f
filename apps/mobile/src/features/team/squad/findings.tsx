import { useState } from 'react';
import type { StatusTone } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';

const FIRST_SHOWN = 5;

export function Findings({ lines, tone }: { lines: readonly string[]; tone: StatusTone }) {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? lines : lines.slice(0, FIRST_SHOWN);
  if (lines.length === 0) return null;
  return (
    <Column gap="none">
      <Notice tone={tone}>{shown.map((line) => `• ${line}`).join('\n')}</Notice>
      {shown.length < lines.length && (
        <Button kind="quiet" label={`Show all ${lines.length}`} onPress={() => setShowsAll(true)} />
      )}
    </Column>
  );
}
