import { compareDates } from '@swimtrack/core/calendar';
import { meetKey } from '@swimtrack/core/club/meets';
import { groupsOf } from '@swimtrack/core/groups';
import { countOf, formatCount } from '@swimtrack/core/numbers';
import { writtenAs } from '@swimtrack/core/own-times/who-is-who';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Lanes } from '@/parts/meet-day/lanes';
import { IsThis } from '@/parts/files/is-this';
import { UnreadLines } from '@/parts/files/unread-lines';
import type { OpenedFile } from '@/resources/files';
import { keepSwims } from '@/resources/kept-swims';
import { useYardsticks } from '@/resources/yardsticks';
import { Scroller } from '@/shell/scroller';
import { useAction, useIsAnyActionPending } from '@/sync/use-action';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Gradually } from '@/ui/gradually';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { clubOf, FindPeople } from './find-people';
import { seeCuts, type KeptSummary } from './kept';
import { someSwims } from './meaning';
import { MissingDetails } from './missing-details';
import { isTicked, swimsToKeep } from './offer';
import { SwimmerSummary, SwimmerSwims } from './swimmer-offer';
import { toggled as withToggled } from './tick-row';
import type { Review } from './use-review';

/** A family sees every swim at once, and a squad one line a swimmer. */
const MOST_IN_FULL = 4;

function commonestClub({ offers }: Review): string | undefined {
  const clubs = offers.flatMap(({ entrants: [first] }) => (first ? clubOf(first) : []));
  return groupsOf(clubs, String).sort((a, b) => b.length - a.length)[0]?.[0];
}

function Headline({ review: { offers, swimCount } }: { review: Review }) {
  const swimmers = offers.filter(({ entrants }) => entrants.some(({ swims }) => swims.length > 0));
  const found = swimmers
    .flatMap(({ entrants }) => entrants)
    .reduce((sum, { swims }) => sum + swims.length, 0);
  const whose =
    swimmers.length > 2
      ? `For ${swimmers.length} swimmers`
      : swimmers.map(({ after }) => `${after.swimmer.name.split(' ')[0]}’s`).join(' and ');
  const [headline, detail] =
    found > 0
      ? [`${countOf(found, 'swim')} found`, `${whose}, out of ${countOf(swimCount, 'swim')} in the file`]
      : swimCount > 0
        ? [`${countOf(swimCount, 'swim')} in the file`, 'Find your swimmer to see what theirs earned.']
        : ['No results in this file', 'It lists entries only. You can still add swimmers from it.'];
  return (
    <Card tone="accent">
      <Lanes />
      <Column gap="none">
        <Text variant="title" tone="onAccent">
          {headline}
        </Text>
        <Text tone="onAccent">{detail}</Text>
      </Column>
    </Card>
  );
}

/** What the readers passed over on purpose, or want known. */
function Remarks({ files }: { files: OpenedFile[] }) {
  const skipped = files.flatMap(({ contents }) => Object.entries(contents.skipped));
  const totals = new Map<string, number>();
  for (const [reason, count] of skipped) totals.set(reason, (totals.get(reason) ?? 0) + count);
  const leftOut = [...totals].map(([reason, count]) => `${reason} (${formatCount(count)})`).join(', ');
  const remarks = [
    'Kept swims are unofficial, and seen only by you and those you share with. The file is not stored.',
    leftOut && `Left out of the file: ${leftOut}.`,
    ...new Set(files.flatMap(({ contents }) => contents.notes)),
  ];
  return (
    <Text variant="small" tone="muted">
      {remarks.filter(Boolean).join('\n')}
    </Text>
  );
}

interface ReviewProps {
  files: OpenedFile[];
  review: Review;
  onKept: (kept: KeptSummary) => void;
}

export function ResultsReview({ files, review, onKept }: ReviewProps) {
  const { offers, questions, others } = review;
  const [toggled, setToggled] = useState<ReadonlySet<string>>(new Set());
  const [percent, setPercent] = useState(0);
  const unread = useMemo(() => files.flatMap(({ contents }) => contents.unread), [files]);
  const ticks = {
    toggled,
    onToggle: (id: string) => setToggled(withToggled(toggled, id)),
    yardsticks: useYardsticks().data,
    namesMeets: files.flatMap(({ contents }) => contents.meets).length > 1,
  };
  const counts = offers.map(({ rows }) => rows.filter((row) => isTicked(row, toggled)).length);
  const swimCount = counts.reduce((sum, count) => sum + count, 0);

  const keep = useAction(async () => {
    const swims = offers.flatMap((offer) => swimsToKeep(offer, toggled));
    await keepSwims(
      files.map((file) => ({ ...file, swims: swims.filter(({ fileId }) => fileId === file.id) })),
      setPercent,
    );
    const swimmers = offers.filter((_, at) => counts[at]).map(({ after }) => after.swimmer);
    const [latest] = [...swims].sort((a, b) => compareDates(b.meetStartDate, a.meetStartDate));
    const reportOn = offers.length > MOST_IN_FULL && latest ? meetKey(latest) : undefined;
    onKept({ swimCount, swimmers, fileIds: files.map(({ id }) => id), reportOn });
  });

  // A club from several files arrives in steps, and keeping too soon would keep only part of it.
  const isBusy = useIsAnyActionPending();
  const isSquad = offers.length > MOST_IN_FULL;
  const Offer = isSquad ? SwimmerSummary : SwimmerSwims;
  const finder = others.length > 0 && (
    <FindPeople
      others={others}
      title={offers.length > 0 ? 'Anyone else?' : 'Find your swimmer'}
      ownClub={isSquad ? commonestClub(review) : undefined}
    />
  );
  const asked = questions.map(({ person, profile }) => (
    <IsThis
      key={profile.swimmer.id + writtenAs(person)}
      person={person}
      profile={profile}
      detail={someSwims(person.swims)}
    />
  ));
  return (
    <>
      <Scroller>
        <Headline review={review} />
        <UnreadLines lines={unread} />
        <MissingDetails offers={offers} />
        {asked}
        {isSquad && finder}
        {isSquad && (
          <Text variant="heading" role="heading" aria-level={2}>
            Your swimmers
          </Text>
        )}
        <Gradually first={10}>
          {offers.map((offer) => (
            <Offer key={offer.after.swimmer.id} offer={offer} ticks={ticks} />
          ))}
        </Gradually>
        {!isSquad && finder}
        <Remarks files={files} />
      </Scroller>
      {offers.length > 0 && (
        <Column gap="sm" style={styles.footer}>
          {keep.error && <Notice tone="danger">Couldn’t keep them all. {keep.error.message}</Notice>}
          {keep.isPending && percent > 0 && <ProgressBar label="Kept so far" percent={percent} />}
          {offers.some(({ rows }) => rows.some(({ problem }) => !problem)) ? (
            <Button
              label={`Keep ${countOf(swimCount, 'swim')}`}
              disabled={swimCount === 0}
              busy={isBusy}
              onPress={keep.mutate}
            />
          ) : (
            <Button
              kind="secondary"
              label="Nothing new. See the cuts"
              onPress={() => seeCuts(offers.map(({ after }) => after.swimmer))}
            />
          )}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ footer: { paddingBottom: space.md } });
