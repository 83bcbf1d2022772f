import { nameWords, startsWords } from '@swimtrack/core/names';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Box } from '@/platform/elements';
import { Card } from './card';
import { ListRow } from './list-row';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { Text } from './text';
import { radius, space, themedStyles, TOUCH_TARGET, useColors } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a toggle. */
  selected?: boolean;
  icon?: LucideIcon;
  spokenLabel?: string;
}

export function Chip({ label, onPress, selected, icon: Icon, spokenLabel }: ChipProps) {
  const styles = useStyles();
  const tone = selected ? 'onAccent' : 'text';
  const color = useColors()[tone];
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={spokenLabel}
      onPress={onPress}
      style={styles.target}
    >
      <Box style={[styles.chip, Icon && styles.withIcon, selected && styles.selected]}>
        <Text variant="small" tone={tone} bold numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {Icon && <Icon size={14} color={color} strokeWidth={2.5} />}
      </Box>
    </Touchable>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string | null;
}

export interface ChoiceProps<Value> {
  /** What is being chosen, such as "Course". */
  label: string;
  value: Value | undefined;
  options: readonly Choice<Value>[];
  onChange: (value: Value) => void;
}

/** Options that are their own labels. */
export const plainChoices = <Value extends string | number>(values: readonly Value[]): Choice<Value>[] =>
  values.map((value) => ({ value, label: String(value) }));

/** More than about two screens of rows, which no list of events reaches. */
const MOST_WITHOUT_SEARCH = 24;

function ChoiceList<Value extends string | number>({ value, options, onChange }: ChoiceProps<Value>) {
  const [search, setSearch] = useState('');
  const { accent } = useColors();
  const typed = nameWords(search);
  const shown = search
    ? options.filter(({ label, detail }) => startsWords(typed, nameWords(`${label} ${detail ?? ''}`)))
    : options;
  return (
    <>
      {options.length > MOST_WITHOUT_SEARCH && (
        <SearchField label="Search the list" placeholder="Search" value={search} onChangeText={setSearch} />
      )}
      {search !== '' && shown.length === 0 && <Text tone="muted">Nothing matches. Try fewer letters.</Text>}
      <Card flush>
        {shown.map((option, index) => (
          <ListRow
            key={option.value}
            first={index === 0}
            title={option.label}
            subtitle={option.detail}
            trailing={option.value === value && <Check size={20} color={accent} />}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Card>
    </>
  );
}

/** A chip that shows a choice and opens a sheet to change it. It reads out as "Course: SCY". */
export function SelectChip<Value extends string | number>({
  label,
  value,
  options,
  onChange,
  short,
}: ChoiceProps<Value> & {
  /** Shown in place of the choice, where room is tight. */
  short?: string;
}) {
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label;
  // Voice control finds a chip by the words on it, so those are read out too.
  const spoken = chosen ? `${label}: ${chosen}` : label;
  return (
    <>
      <Chip
        label={short ?? chosen ?? label}
        spokenLabel={short && !spoken.includes(short) ? `${spoken} (${short})` : spoken}
        icon={short && !chosen ? undefined : ChevronDown}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <ChoiceList
            label={label}
            value={value}
            options={options}
            onChange={(picked) => {
              setOpen(false);
              onChange(picked);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  // The pill is slimmer than its target, which reaches into the gaps above and below.
  target: { justifyContent: 'center', maxWidth: '100%', marginVertical: -space.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: TOUCH_TARGET - 2 * space.xs,
    marginVertical: space.xs,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  withIcon: { paddingRight: 7 },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
