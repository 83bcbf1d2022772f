import { StyleSheet } from 'react-native';
import { MeetsAtHand } from '@/parts/meet-day/meets-at-hand';
import type { Season } from '@/resources/season';
import { isSaved, type SwimmerProfile } from '@/resources/swimmers';
import { Column, Row } from '@/ui/layout';
import { useIsWide } from '@/ui/theme';
import { ClosestCuts } from './closest-cuts';
import { MeetHeadline } from './meet-headline';
import { MeetInvitation } from './meet-invitation';

/** What a profile opens on: the next target meet, then the closest cuts. On a laptop they stand side by side. */
export function SeasonGlance({ profile, season }: { profile: SwimmerProfile; season: Season }) {
  const isWide = useIsWide();
  const { swimmer } = profile;
  const [next] = season.ahead;
  const headline = (
    <>
      {next && <MeetHeadline swimmerId={swimmer.id} {...next} />}
      {!next && isSaved(swimmer) && <MeetInvitation profile={profile} planned={season.sources.meets} />}
    </>
  );
  const meetDays = <MeetsAtHand swimmerId={swimmer.id} />;
  const closest = <ClosestCuts profile={profile} closest={season.closest} />;
  if (isWide && (next || isSaved(swimmer)) && season.closest.length > 0) {
    return (
      <>
        <Row gap="lg" style={styles.sideBySide}>
          <Column grow>{headline}</Column>
          <Column grow>{closest}</Column>
        </Row>
        {meetDays}
      </>
    );
  }
  return (
    <>
      {headline}
      {meetDays}
      {closest}
    </>
  );
}

const styles = StyleSheet.create({ sideBySide: { alignItems: 'stretch', paddingTop: 8 } });
