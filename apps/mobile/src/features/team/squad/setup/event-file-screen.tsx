import type { FileContents } from '@swimtrack/api/files';
import { meetSetups, storedEventFile, type StoredSetup } from '@swimtrack/api/meet-setup';
import type { MeetPlan } from '@swimtrack/api/season';
import { isDoubtfulDeadline, type EventFile } from '@swimtrack/core/meet-entries/event-file';
import { meetDays } from '@swimtrack/core/meet-entries/schedule';
import { countOf } from '@swimtrack/core/numbers';
import { cutDoubts } from '@swimtrack/core/own-cuts/doubts';
import { CUT_OFF } from '@swimtrack/core/own-cuts/limits';
import type { CutRow } from '@swimtrack/core/own-cuts/rows';
import { EVENT_LIMIT } from '@swimtrack/core/season-planning/entries';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { UnreadLines } from '@/parts/files/unread-lines';
import { WithOpenedFiles } from '@/parts/files/with-opened-files';
import { saveLimit } from '@/resources/entries';
import { useOpenedFiles, type OpenedFile } from '@/resources/files';
import { saveSetup, useMeetSetups } from '@/resources/meet-setups';
import { saveOwnCuts } from '@/resources/own-standards';
import { blankMeetPlan, saveMeet, useMeetPlans } from '@/resources/target-meets';
import { PremiumOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';
import { allOf } from '@/sync/loadable';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { joinFacts } from '@/ui/wording';
import { Findings } from '../findings';
import { useChooseMeet } from '@/parts/meets/squad-meet';
import { SetupForm } from './setup-form';
import type { MeetRules } from './setup-values';

type Held = { setup: StoredSetup; meetPlan: MeetPlan } | undefined;

/** A file that is opened again keeps the meet's entries, and the rules that only the coach can give. */
function rulesOf(file: EventFile, held: Held): MeetRules {
  const id = held?.meetPlan.id ?? randomUUID();
  const meetPlan = held?.meetPlan ?? {
    ...blankMeetPlan(randomUUID()),
    id,
    name: file.name.replace(/ - copied$/, ''),
  };
  return {
    meetPlan: {
      ...meetPlan,
      firstDay: file.startDate,
      ageDate: file.ageUpDate === file.startDate ? null : file.ageUpDate,
      entryDeadline: (isDoubtfulDeadline(file) ? null : file.entryDeadline) ?? meetPlan.entryDeadline,
      windowFrom: file.timesSince ?? meetPlan.windowFrom,
      courses: file.courses,
    },
    setup: { dayLimit: null, bonus: null, ...held?.setup, id, eventFile: file },
    eventLimit: Math.min(file.limits.individual ?? Infinity, EVENT_LIMIT.most),
  };
}

/** A too-fast limit is on its cut's row too. One with no cut stays in the event file, where the grid reads it. */
const cutsIn = ({ standards }: FileContents): CutRow[] =>
  standards.flatMap(({ sex, course, level, ...row }) =>
    sex && course && level !== CUT_OFF ? { ...row, sex, course, level: 'Qualifying' } : [],
  );

const slipsIn = (rows: CutRow[]): string[] => cutDoubts(rows).map(({ message }) => message);

function Summary({ file }: { file: EventFile }) {
  const { events, sessions } = file;
  const withTime = (kind: 'cutCs' | 'ceilingCs') =>
    events.filter(({ times }) => times.some((each) => each[kind])).length;
  const [cuts, ceilings, days] = [withTime('cutCs'), withTime('ceilingCs'), meetDays(file).length];
  return (
    <Card>
      <Text variant="heading">{file.name}</Text>
      <Text tone="muted">{joinFacts(file.venue, file.city, file.course)}</Text>
      <Text>
        {joinFacts(
          countOf(events.length, 'event'),
          days > 0 && countOf(days, 'day'),
          sessions.length > 0 && countOf(sessions.length, 'session'),
          cuts > 0 ? `${cuts} with a cut` : 'no cuts',
          ceilings > 0 && `${ceilings} with a too-fast limit`,
        )}
      </Text>
    </Card>
  );
}

interface ConfirmProps {
  file: EventFile;
  contents: FileContents;
  setups: StoredSetup[];
  meetPlans: MeetPlan[];
}

function Confirm({ file, contents, setups, meetPlans }: ConfirmProps) {
  const choose = useChooseMeet();
  const [held] = useState((): Held => {
    const setup = setups.find(
      ({ eventFile }) => eventFile?.name === file.name && eventFile.startDate === file.startDate,
    );
    const meetPlan = meetPlans.find(({ id }) => id === setup?.id);
    return setup && meetPlan && { setup, meetPlan };
  });
  const [start] = useState(() => rulesOf(file, held));

  const times = useMemo(() => cutsIn(contents), [contents]);
  const slips = useMemo(() => slipsIn(times), [times]);

  async function save({ meetPlan, setup, eventLimit }: MeetRules) {
    if (!held && setups.length >= meetSetups.most)
      throw new Error(
        `There is room for ${meetSetups.most} meets with entry rules. Remove an old meet first.`,
      );
    const name = meetPlan.name ?? file.name;
    await saveOwnCuts(meetPlan.publicationId, {
      name,
      meetStart: meetPlan.firstDay,
      validFrom: meetPlan.windowFrom,
      times,
    });
    await saveMeet(name, held?.meetPlan ?? meetPlan, meetPlan);
    await saveSetup(name, held?.setup, setup);
    await saveLimit({ planId: meetPlan.id, meetName: name }, eventLimit);
    choose(meetPlan.id);
  }

  const warnings = [
    ...file.warnings,
    isDoubtfulDeadline(file) && 'That deadline is left out below.',
    file.type === 'hyv' &&
      'An .hyv has no days, sessions or limits. Open the .ev3 instead, if the host sent one.',
    file.guessed.includes('cutCourses') &&
      'Which of its cuts are for yards and which for long course is a guess.',
  ].filter(Boolean);
  const refusal = storedEventFile.safeParse(file).error?.issues[0]?.message;
  if (refusal) return <Notice tone="danger">{`This event file cannot be used. ${refusal}.`}</Notice>;
  return (
    <>
      <Summary file={file} />
      {held && (
        <Notice tone="accent">
          You already have this meet. This file updates it, and your entries stay.
        </Notice>
      )}
      {warnings.length > 0 && <Notice>{warnings.join(' ')}</Notice>}
      {slips.length > 0 && <Text bold>Cuts that the host may have mistyped</Text>}
      <Findings lines={slips} tone="warning" />
      <UnreadLines lines={contents.unread} />
      <Text variant="small" tone="muted">
        Event files have no published layout, so the parts marked “Check this” are our best reading. Compare
        them with the meet announcement.
      </Text>
      <SetupForm
        isNew
        start={start}
        hasCuts={times.length > 0}
        onSave={save}
        onSaved={() => router.dismissTo('/swimmers/squad')}
      />
    </>
  );
}

/** A host sends an .ev3 and an .hyv of one meet, and the .ev3 says more. */
function Opened({ files }: { files: [OpenedFile, ...OpenedFile[]] }) {
  const { contents } = files.find((each) => each.contents.eventFile?.type === 'ev3') ?? files[0];
  const file = contents.eventFile;
  const others = files.filter((each) => each.contents.eventFile?.name !== file?.name);
  return (
    <>
      {others.length > 0 && (
        <Notice>{`Meets are set up one at a time. Open ${others.map(({ name }) => name).join(', ')} next.`}</Notice>
      )}
      <Loaded from={allOf({ setups: useMeetSetups(), meetPlans: useMeetPlans() })}>
        {(stored) => file && <Confirm {...stored} {...{ file, contents }} />}
      </Loaded>
    </>
  );
}

export function EventFileScreen() {
  const { files } = useLocalSearchParams<{ files?: string }>();
  const hasCuts = useOpenedFiles(files).some(({ contents }) => contents.standards.length > 0);
  return (
    <Screen title="Set up the meet" back="/swimmers/squad" narrow>
      <PremiumOnly reason="Premium sets up a meet from its event file, and picks and exports your squad’s entries.">
        <WithOpenedFiles>{(opened) => <Opened files={opened} />}</WithOpenedFiles>
      </PremiumOnly>
      {hasCuts && (
        <Button
          kind="quiet"
          label="Not entering a team? Keep just the cuts"
          onPress={() => router.push({ pathname: '/standards/own', params: { files } })}
        />
      )}
    </Screen>
  );
}
