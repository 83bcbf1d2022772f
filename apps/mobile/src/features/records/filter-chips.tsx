import { eventName } from '@swimtrack/core/event';
import { sexName, type EventSex } from '@swimtrack/core/sex';
import { useSavedSwimmers, useSelectedSwimmer } from '@/data/swimmers';
import { SelectChip, type Choice } from '@/ui/chip';

export const sexChoices = (sexes: readonly EventSex[], ageMax: number | null = null): Choice<EventSex>[] =>
  sexes.map((value) => ({ value, label: sexName(value, ageMax) }));

export const eventChoices = (events: readonly string[]): Choice<string>[] =>
  events.map((value) => ({ value, label: eventName(value) }));

/** Shown only when there is a choice of whose bests stand beside the records. */
export function ChaserChip() {
  const saved = useSavedSwimmers().data ?? [];
  const [swimmer, select] = useSelectedSwimmer();
  if (saved.length < 2) return null;
  const options = saved.map(({ id, name, teamName }) => ({ value: id, label: name, detail: teamName }));
  return <SelectChip label="Swimmer" value={swimmer?.id} options={options} onChange={select} />;
}
