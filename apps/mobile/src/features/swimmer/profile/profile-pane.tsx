import type { SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import { useState } from 'react';
import { useProfileOf } from '@/resources/swimmers';
import { Loaded } from '@/shell/loaded';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { ProfileBody } from './body';
import { ProfileActions, ProfileFacts } from './header';

/** A profile beside the list. The tab stays as the swimmer changes, for running down a squad. */
export default function ProfilePane({ swimmer }: { swimmer: SavedSwimmer }) {
  const [tab, setTab] = useState<string>();
  return (
    <Loaded from={useProfileOf(swimmer)}>
      {(profile) => (
        <>
          <Row gap="none">
            <Column gap="none" grow>
              <Text variant="figure" role="heading" aria-level={2}>
                {swimmer.name}
              </Text>
              <Text variant="small" tone="muted">
                <ProfileFacts profile={profile} />
              </Text>
            </Column>
            <ProfileActions profile={profile} />
          </Row>
          <ProfileBody profile={profile} tab={tab} onTab={setTab} />
        </>
      )}
    </Loaded>
  );
}
