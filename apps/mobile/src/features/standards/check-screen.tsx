import type { SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import { CHECKED_SETS } from '@swimtrack/api/season';
import type { SavedStandard } from '@swimtrack/api/standards';
import { bandName } from '@swimtrack/core/age-group';
import { router } from 'expo-router';
import { useAtom } from 'jotai';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Star from 'lucide-react-native/icons/star';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { allOf } from '@/sync/loadable';
import { preferenceAtom } from '@/sync/preference';
import { useSavedStandards } from '@/resources/standards';
import { useSavedSwimmers, useSelectedSwimmer } from '@/resources/swimmers';
import { SwimmerChip } from '@/parts/swimmers/swimmer-chip';
import { PremiumOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { goBack, Screen } from '@/shell/screen';
import { Scroller } from '@/shell/scroller';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { CheckGrid } from './check-grid';
import { CHECK_PITCH, useSavedSetName } from './saved-sets';

/** The sets left out are remembered, so that a newly starred one joins in. */
const leftOutAtom = preferenceAtom<string[]>('standards-check-left-out', []);

function SwimmerCheck({ swimmer, saved }: { swimmer: SavedSwimmer; saved: SavedStandard[] }) {
  const [leftOut, setLeftOut] = useAtom(leftOutAtom);
  const [isChoosing, setChoosing] = useState(false);
  const nameOf = useSavedSetName();
  const { min, max } = CHECKED_SETS;
  const fitting = saved.filter(({ sex }) => sex === swimmer.sex);
  const chosen = fitting.filter(({ id }) => !leftOut.includes(id)).slice(0, max);

  function toggle(set: SavedStandard) {
    const isAdding = !chosen.includes(set);
    if (isAdding && chosen.length === max) return;
    const kept = isAdding ? [...chosen, set] : chosen.filter((each) => each !== set);
    const isLeftOut = (each: SavedStandard) =>
      fitting.includes(each) ? !kept.includes(each) : leftOut.includes(each.id);
    setLeftOut(saved.filter(isLeftOut).map(({ id }) => id));
  }

  const choices = (
    <Row wrap>
      <SwimmerChip />
      {fitting.length >= min && (
        <Chip
          label={`${chosen.length} of ${fitting.length} saved standards`}
          icon={ChevronDown}
          onPress={() => setChoosing(true)}
        />
      )}
    </Row>
  );

  return (
    <>
      {isChoosing && (
        <Sheet title={`Choose ${min} to ${max}`} onClose={() => setChoosing(false)}>
          {chosen.length === max && <Notice>That is {max}. Take one out to add another.</Notice>}
          <Row wrap>
            {fitting.map((set) => (
              <Chip
                key={set.id}
                label={`${nameOf(set)} · ${bandName(set)} ${set.course}`}
                selected={chosen.includes(set)}
                onPress={() => toggle(set)}
              />
            ))}
          </Row>
          <Button label="Done" onPress={() => setChoosing(false)} />
        </Sheet>
      )}
      {chosen.length >= min ? (
        <CheckGrid swimmer={swimmer} sets={chosen} above={choices} />
      ) : (
        <Scroller>
          {choices}
          {fitting.length >= min ? (
            <Notice tone="accent">
              Choose {min} to {max} standards.
            </Notice>
          ) : (
            <EmptyState
              icon={Star}
              title={`Star at least ${min} standards`}
              message={`Star the tables that ${swimmer.name} is chasing, and they appear here.`}
            >
              <Button kind="secondary" label="Browse standards" onPress={() => goBack('/standards')} />
            </EmptyState>
          )}
        </Scroller>
      )}
    </>
  );
}

export function StandardsCheckScreen() {
  const swimmer = useSelectedSwimmer();
  const lists = allOf({ swimmers: useSavedSwimmers(), saved: useSavedStandards() });
  return (
    <Screen title="Multi-Standards Check" subtitle={swimmer?.name} back="/standards" scroll={false}>
      <PremiumOnly reason={CHECK_PITCH}>
        <Loaded from={lists}>
          {({ saved }) =>
            swimmer ? (
              <SwimmerCheck swimmer={swimmer} saved={saved} />
            ) : (
              <EmptyState icon={UserRoundPlus} title="Save a swimmer first">
                <Button
                  kind="secondary"
                  label="Find a swimmer"
                  onPress={() => router.navigate('/swimmers')}
                />
              </EmptyState>
            )
          }
        </Loaded>
      </PremiumOnly>
    </Screen>
  );
}
