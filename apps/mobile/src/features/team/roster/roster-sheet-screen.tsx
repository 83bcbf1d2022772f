import type { FileSwimmer } from '@swimtrack/api/file-rows';
import { toTypedDate } from '@swimtrack/core/calendar';
import { countOf } from '@swimtrack/core/numbers';
import { sexName, SEXES, type Sex } from '@swimtrack/core/sex';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { IsThis } from '@/parts/files/is-this';
import { useFoundSwimmers, type Found } from '@/parts/files/people';
import { UnreadLines } from '@/parts/files/unread-lines';
import { WithOpenedFiles } from '@/parts/files/with-opened-files';
import type { OpenedFile } from '@/resources/files';
import { saveRosterChanges } from '@/resources/roster';
import { PremiumOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';
import { useToday } from '@/sync/today';
import { useAction } from '@/sync/use-action';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { joinFacts } from '@/ui/wording';
import { ShortList } from '../club/short-list';
import { useGroupNames } from './group-field';
import { addition, peopleOfSheets, updateFrom } from './sheet-changes';

const QUESTIONS_AT_A_TIME = 5;

const describe = ({ group, birthDate, age, memberId }: FileSwimmer) =>
  joinFacts(
    group,
    birthDate ? `born ${toTypedDate(birthDate)}` : age !== null && `age ${age}`,
    memberId && `id ${memberId}`,
  );

function Review({ people, found }: { people: FileSwimmer[]; found: Found<FileSwimmer>[] }) {
  const today = useToday();
  const [sexes, setSexes] = useState<ReadonlyMap<FileSwimmer, Sex>>(new Map());
  const matched = new Set(found.map(({ person }) => person));
  const newcomers = people.filter((person) => !matched.has(person));
  const unsure = found.filter(({ isSure }) => !isSure);
  const known = found.filter(({ isSure }) => isSure).map((match) => updateFrom(match, today));
  const updates = known.filter(({ words }) => words !== '');
  const ready = newcomers.flatMap((person) => {
    const sex = person.sex ?? sexes.get(person);
    return sex ? { person, sex } : [];
  });
  const waiting = newcomers.length - ready.length + new Set(unsure.map(({ person }) => person)).size;
  const hasWork = ready.length + updates.length > 0;

  const save = useAction(
    async () => {
      const added = ready.map(({ person, sex }) => addition(person, sex, today));
      await saveRosterChanges(
        [...updates.map(({ change }) => change), ...added.map(([, change]) => change)],
        added.map(([swimmer]) => swimmer),
      );
      router.dismissTo('/swimmers/roster');
    },
    (error) => toast(`Couldn't save the roster. ${error.message}`),
  );

  const askSex = (person: FileSwimmer) => (
    <Row gap="xs">
      {SEXES.map((sex) => (
        <Chip
          key={sex}
          label={sexName(sex, 18)}
          spokenLabel={`${sexName(sex, 18)}: ${person.name}`}
          selected={sexes.get(person) === sex}
          onPress={() => setSexes(new Map(sexes).set(person, sex))}
        />
      ))}
    </Row>
  );

  return (
    <>
      <Card>
        <Text variant="heading">{countOf(people.length, 'swimmer')} on this sheet</Text>
        <Text tone="muted">
          {joinFacts(
            newcomers.length > 0 && `${newcomers.length} new`,
            updates.length > 0 && `${updates.length} to update`,
            known.length > updates.length && `${known.length - updates.length} already up to date`,
          )}
        </Text>
        {waiting > 0 && (
          <Notice>{countOf(waiting, 'swimmer')} will be left out unless you answer below.</Notice>
        )}
        <Button
          label={hasWork ? 'Save to the roster' : 'Back to the roster'}
          busy={save.isPending}
          onPress={() => save.mutate()}
        />
      </Card>
      {unsure.slice(0, QUESTIONS_AT_A_TIME).map((match) => (
        <IsThis
          key={`${people.indexOf(match.person)} ${match.profile.swimmer.id}`}
          {...match}
          detail={describe(match.person)}
        />
      ))}
      <ShortList title="Whose events do they swim?" first={200} items={newcomers.filter(({ sex }) => !sex)}>
        {(person, first) => (
          <ListRow first={first} title={person.name} subtitle={describe(person)} trailing={askSex(person)} />
        )}
      </ShortList>
      <ShortList title="To update" items={updates}>
        {({ name, words }, first) => <ListRow first={first} title={name} subtitle={words} />}
      </ShortList>
      <ShortList title="New" items={newcomers.filter(({ sex }) => sex)}>
        {(person, first) => <ListRow first={first} title={person.name} subtitle={describe(person)} />}
      </ShortList>
    </>
  );
}

function Sheets({ files }: { files: OpenedFile[] }) {
  const [groups] = useState(useGroupNames());
  const people = useMemo(
    () =>
      peopleOfSheets(
        files.flatMap(({ contents }) => contents.swimmers.filter(({ meet }) => meet === null)),
        groups,
      ),
    [files, groups],
  );
  return (
    <>
      <UnreadLines lines={files.flatMap(({ contents }) => contents.unread)} />
      <Loaded from={useFoundSwimmers(people, useToday())}>
        {(found) => <Review people={people} found={found} />}
      </Loaded>
    </>
  );
}

export function RosterSheetScreen() {
  return (
    <Screen narrow title="Roster sheet" back="/swimmers/roster">
      <PremiumOnly reason="Premium adds a whole roster from a sheet, with training groups, birthdays and member ids.">
        <WithOpenedFiles>{(files) => <Sheets files={files} />}</WithOpenedFiles>
      </PremiumOnly>
    </Screen>
  );
}
