import { lscName } from '@swimtrack/core/lsc';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Lanes } from '@/parts/meet-day/lanes';
import { aimFor } from '@/parts/meets/aim-for';
import { addCutsLink } from '@/parts/meets/links';
import { MeetPicker } from '@/parts/meets/meet-picker';
import { SuggestedMeets } from '@/parts/meets/suggested-meets';
import { useSuggestions } from '@/resources/season';
import { useCatalogue } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';
import type { PlannedMeet } from '@/resources/target-meets';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

const MOST_SUGGESTED = 2;

/** Stands in for the headline until the swimmer has a meet to aim for. */
export function MeetInvitation({ profile, planned }: { profile: SwimmerProfile; planned: PlannedMeet[] }) {
  const { swimmer } = profile;
  const { id: swimmerId, lsc } = swimmer;
  const [isPicking, setPicking] = useState(false);
  const catalogue = useCatalogue().data;
  // Then the championship that matters is not among the suggestions, and they would only distract.
  const lacksHomeCuts = lsc !== null && catalogue?.every((cuts) => cuts.lsc !== lsc);
  const suggestions = (useSuggestions(profile).data ?? [])
    .filter(({ meet }) => !planned.some(({ publication }) => publication.id === meet.publication.id))
    .slice(0, lacksHomeCuts ? 0 : MOST_SUGGESTED);
  const advice = lacksHomeCuts
    ? `We don’t have ${lscName(lsc)}’s cuts. Open its PDF to see which events are in.`
    : suggestions.length > 0
      ? 'Tap one to see which events are in, and how far off the rest are.'
      : 'Find your championship, or open the PDF of its cuts.';
  return (
    <Card tone="accent" testID="pick-a-meet" style={styles.card}>
      <Lanes />
      <Column gap="none">
        <Text variant="figure" tone="onAccent" role="heading" aria-level={2}>
          Pick a meet to aim for
        </Text>
        <Text variant="small" tone="onAccent">
          {advice}
        </Text>
      </Column>
      {suggestions.length > 0 && (
        <SuggestedMeets suggestions={suggestions} swimmerId={swimmerId} planned={planned} />
      )}
      <Row>
        <Button grow kind="secondary" label="Find a meet" onPress={() => setPicking(true)} />
        <Button
          grow
          kind="secondary"
          label="Bring its own cuts"
          onPress={() => router.push(addCutsLink({ swimmerId }), { withAnchor: true })}
        />
      </Row>
      {isPicking && (
        <MeetPicker
          home={swimmer}
          onClose={() => setPicking(false)}
          onPick={(picked) => aimFor(swimmerId, picked, planned)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { overflow: 'hidden' } });
