import type { AccountSwim } from '@swimtrack/api/account-swims';
import type { Step } from '@swimtrack/core/progression';
import { ordinal } from '@swimtrack/core/ranking';
import type { Sex } from '@swimtrack/core/sex';
import type { Cut } from '@swimtrack/core/standards/cuts';
import { stands, type Round } from '@swimtrack/core/swim';
import { formatGap } from '@swimtrack/core/time';
import { LevelBadge } from '@/parts/cuts/level-badge';
import { Tag } from '@/ui/badge';
import { Column, Row } from '@/ui/layout';
import { Time } from '@/parts/time';
import { Text } from '@/ui/text';
import { joinFacts } from '@/ui/wording';
import { Splits } from '@/parts/splits';
import { SwimPoints } from './swim-points';

const ROUND_NAMES: Record<Round, string> = {
  prelim: 'Prelim',
  semi: 'Semifinal',
  'swim-off': 'Swim-off',
  final: 'Final',
  'time-trial': 'Time trial',
};

export const raceFacts = ({ round, place, leadOff, unofficial, file }: AccountSwim): string =>
  joinFacts(
    leadOff && 'Relay lead-off',
    round && ROUND_NAMES[round],
    place !== null && ordinal(place),
    file ? 'From a results file' : unofficial && 'Unofficial',
  );

/** The time, and what it dropped or added against the best until then. */
export function TimeAndChange({ step, large }: { step: Step<AccountSwim>; large?: boolean }) {
  const { swim, changeCs, wasBest } = step;
  if (!stands(swim)) return <Tag label="DQ" tone="danger" />;
  const isDrop = wasBest && changeCs !== null;
  return (
    <Column gap="none" style={{ alignItems: 'flex-end' }}>
      <Time cs={swim.timeCs} variant={large ? 'figure' : 'heading'} />
      <Text variant="small" tone={isDrop ? 'success' : 'muted'} bold={isDrop}>
        {changeCs === null ? 'First on record' : `${isDrop ? 'Best ' : ''}${formatGap(changeCs)}`}
      </Text>
    </Column>
  );
}

interface SwimResultProps {
  title: string;
  /** Goes before the round and place. */
  detail?: string;
  step: Step<AccountSwim>;
  sex: Sex;
  firstCuts: readonly Cut[] | undefined;
}

/** All that is known of one swim, to go in a card. */
export function SwimResult({ title, detail, step, sex, firstCuts }: SwimResultProps) {
  const { splits } = step.swim;
  const facts = joinFacts(detail, raceFacts(step.swim));
  return (
    <>
      <Row style={{ alignItems: 'flex-start' }}>
        <Column gap="none" grow>
          <Text variant="heading">{title}</Text>
          {facts !== '' && (
            <Text variant="small" tone="muted">
              {facts}
            </Text>
          )}
          <SwimPoints swim={step.swim} sex={sex} />
        </Column>
        <TimeAndChange step={step} large />
      </Row>
      {firstCuts && (
        <Row wrap gap="xs">
          <Text variant="small" bold>
            First reached here{' '}
          </Text>
          {firstCuts.map(({ level }) => (
            <LevelBadge key={level} level={level} />
          ))}
        </Row>
      )}
      {splits && splits.length > 1 && <Splits splits={splits} />}
    </>
  );
}
