import { cutTitle, type CutKey, type CutRow } from '@swimtrack/core/own-cuts/rows';
import { formatTime } from '@swimtrack/core/time';
import { readTypedTime } from '@swimtrack/core/typed-time';
import { useState } from 'react';
import { TimeField } from '@/parts/fields/time-field';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';

interface MendSheetProps {
  cut: CutKey;
  row: CutRow | undefined;
  doubt: string | undefined;
  /** With the same times, the user has said that they are right. */
  onKeep: (row: CutRow) => void;
  onRemove: () => void;
  onClose: () => void;
}

const typed = (timeCs: number | null | undefined) => (timeCs ? formatTime(timeCs) : '');

/** Changes, adds or removes one cut. */
export function MendSheet({ cut, row, doubt, onKeep, onRemove, onClose }: MendSheetProps) {
  const [time, setTime] = useState(typed(row?.timeCs));
  const [limit, setLimit] = useState(typed(row?.ceilingCs));
  const [wasTried, setTried] = useState(false);
  // A time as the sheet printed it may stand, however odd.
  const raceFor = (text: string, printedCs: number | null | undefined) =>
    text && text === typed(printedCs) ? null : cut;
  const [timeRace, limitRace] = [raceFor(time, row?.timeCs), raceFor(limit, row?.ceilingCs)];
  const { timeCs, problem } = readTypedTime(time, timeRace);
  const ceiling = limit.trim() ? readTypedTime(limit, limitRace) : undefined;
  const isUnchanged = row !== undefined && timeCs === row.timeCs && limit === typed(row.ceilingCs);

  function keep() {
    setTried(true);
    if (timeCs && !ceiling?.problem) onKeep({ ...cut, timeCs, ceilingCs: ceiling?.timeCs ?? null });
  }

  return (
    <Sheet title={cutTitle(cut)} onClose={onClose}>
      {doubt ? <Notice>{doubt}</Notice> : null}
      <TimeField
        label="Cut"
        race={timeRace}
        value={time}
        error={wasTried ? problem : undefined}
        autoFocus={!doubt}
        selectTextOnFocus
        onChangeText={setTime}
        onSubmitEditing={keep}
      />
      <TimeField
        label="Too-fast limit (optional)"
        hint="A swimmer at or under this may not enter"
        race={limitRace}
        value={limit}
        error={wasTried ? ceiling?.problem : undefined}
        onChangeText={setLimit}
        onSubmitEditing={keep}
      />
      <Button label={doubt && isUnchanged ? 'It is right as it is' : 'Use this time'} onPress={keep} />
      {row && <Button kind="quiet" label="Remove this cut" onPress={onRemove} />}
    </Sheet>
  );
}
