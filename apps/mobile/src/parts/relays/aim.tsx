import type { Race } from '@swimtrack/core/event';
import type { Cut } from '@swimtrack/core/standards/cuts';
import { editionName, sourceLine } from '@swimtrack/core/standards/names';
import { formatTime } from '@swimtrack/core/time';
import { readTypedTime } from '@swimtrack/core/typed-time';
import { SelectChip } from '@/ui/chip';
import { Column } from '@/ui/layout';
import { TimeField } from '../fields/time-field';
import type { RelayStandards } from './data';
import { useRelayChoices } from './relay-choices';

/** `kind` is one of the two below, or the level of the cut to get most relays under. */
export interface Aim {
  kind: string;
  typedCut: string;
}

const FASTEST = 'aim:fastest';
const TYPED = 'aim:typed';

export const FASTEST_FIRST: Aim = { kind: FASTEST, typedCut: '' };

export const cutOfAim = ({ kind, typedCut }: Aim, cuts: readonly Cut[], race: Race): number | undefined =>
  kind === TYPED ? readTypedTime(typedCut, race).timeCs : cuts.find(({ level }) => level === kind)?.timeCs;

const COUNTS = [
  { value: 1, label: 'A relay' },
  { value: 2, label: 'A and B' },
  { value: 3, label: 'A, B and C' },
] as const;

interface AimChoicesProps {
  aim: Aim;
  race: Race;
  onChange: (aim: Aim) => void;
  standards: RelayStandards;
}

export function AimChoices({ aim, race, onChange, standards: { options, chosen, cuts } }: AimChoicesProps) {
  const { count, choose } = useRelayChoices();
  const aims = [
    { value: FASTEST, label: 'Fastest A first', detail: 'While leaving swimmers for the other relays' },
    ...cuts.map(({ level, timeCs }) => ({
      value: level,
      label: `Most ${level} cuts`,
      detail: `The most relays at or under ${formatTime(timeCs)}`,
    })),
    { value: TYPED, label: 'Most under my cut', detail: 'Type the time' },
  ];
  return (
    <>
      <SelectChip
        label="Relays"
        options={COUNTS}
        value={count}
        onChange={(value) => choose({ count: value })}
      />
      {count > 1 && (
        <SelectChip
          label="Aim"
          options={aims}
          value={aims.some(({ value }) => value === aim.kind) ? aim.kind : FASTEST}
          onChange={(kind) => onChange({ ...aim, kind })}
        />
      )}
      {options.length > 0 && (
        <SelectChip
          label="Standards"
          options={options.map((each) => ({
            value: each.id,
            label: editionName(each),
            detail: sourceLine(each),
          }))}
          value={chosen?.id}
          onChange={(publicationId) => choose({ publicationId })}
        />
      )}
      {count > 1 && aim.kind === TYPED && (
        <Column style={{ width: '100%' }}>
          <TimeField
            race={race}
            label="Cut"
            value={aim.typedCut}
            onChangeText={(typedCut) => onChange({ ...aim, typedCut })}
          />
        </Column>
      )}
    </>
  );
}
