import { eventName } from '@swimtrack/core/event';
import { countOf } from '@swimtrack/core/numbers';
import { IM_PROGRAMS, type ImProgram, type ImxScope, type ImxScore } from '@swimtrack/core/points/imx';
import { AnswerCard } from './calculator/answer-card';
import { SelectChip } from '@/ui/chip';

const PROGRAM_DETAILS = {
  IMX: 'IM Xtreme: the longer events',
  IMR: 'IM Ready: shorter events, to start with',
};
const PROGRAMS = IM_PROGRAMS.map((value) => ({ value, label: value, detail: PROGRAM_DETAILS[value] }));

export function ProgramChoice(props: { value: ImProgram; onChange: (program: ImProgram) => void }) {
  return <SelectChip label="Program" options={PROGRAMS} {...props} />;
}

function detailOf({ events, missing, subtotal }: ImxScore) {
  if (missing.length === 0)
    return `${events.length} events, averaging ${countOf(Math.round(subtotal / events.length), 'point')}`;
  const needs = `Needs ${missing.map(eventName).join(', ')}`;
  return missing.length === events.length ? needs : `${needs} · ${countOf(subtotal, 'point')} so far`;
}

export function ImxTotal({ scope: { program, course, age }, score }: { scope: ImxScope; score: ImxScore }) {
  return (
    <AnswerCard
      caption={`${program} · ${course} · age ${age}`}
      answer={score.total === null ? 'Incomplete' : String(score.total)}
      unit={score.total === null ? undefined : 'points'}
      detail={detailOf(score)}
    />
  );
}
