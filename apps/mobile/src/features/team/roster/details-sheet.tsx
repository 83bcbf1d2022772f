import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_MEMBER_ID_LENGTH } from '@swimtrack/api/roster';
import { birthdayConflict } from '@swimtrack/core/own-times/checks';
import { readTypedDate } from '@swimtrack/core/written-date';
import { router } from 'expo-router';
import { Fragment, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { DateField } from '@/parts/fields/date-field';
import { profileLink } from '@/parts/swimmers/links';
import { saveRosterChanges } from '@/resources/roster';
import { useToday } from '@/sync/today';
import { Button } from '@/ui/button';
import { FormField } from '@/ui/form-field';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { useIsWide } from '@/ui/theme';
import type { RosterSwimmer } from '../club/club-swimmers';
import { detailsForm, typedDetails } from './details-form';
import { GroupField } from './group-field';

type FieldName = keyof ReturnType<typeof typedDetails>;

interface DetailsSheetProps {
  first: RosterSwimmer;
  /** Those whom Next goes through. */
  shown: readonly RosterSwimmer[];
  roster: readonly RosterSwimmer[];
  onClose: () => void;
}

/** Enter saves and moves to the same field of the next swimmer, so a column can be typed straight down. */
export function DetailsSheet({ first, shown, roster, onClose }: DetailsSheetProps) {
  const today = useToday();
  const isWide = useIsWide();
  // Held as they were, since an edit can take a swimmer out of the filter.
  const [queue] = useState(shown);
  const [swimmer, setSwimmer] = useState(first);
  const [field, setField] = useState<FieldName | null>(isWide ? 'birthday' : null);
  const [wasRefused, setRefused] = useState(false);
  const at = queue.findIndex(({ id }) => id === swimmer.id);
  const next = at < 0 ? undefined : queue[at + 1];

  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(detailsForm(swimmer, roster, today)),
    defaultValues: typedDetails(first),
  });

  const saveThen = (goOn: () => void) =>
    handleSubmit(async (change) => {
      // First, so that no key is lost while the device stores the change.
      goOn();
      if (Object.keys(change).length > 0) await saveRosterChanges([{ ...change, swimmerId: swimmer.id }]);
    })();
  const saveAndNext = (focusOn = field) =>
    saveThen(() => {
      if (!next) return onClose();
      reset(typedDetails(next));
      setSwimmer(next);
      setField(focusOn);
      setRefused(false);
    });
  const inForm = (name: FieldName) =>
    ({
      control,
      name,
      autoFocus: name === field,
      blurOnSubmit: false,
      enterKeyHint: 'next',
      onSubmitEditing: () => saveAndNext(name),
    }) as const;

  const birthday = readTypedDate(useWatch({ control, name: 'birthday' }), today, 'refused');
  const conflict =
    birthday && birthdayConflict(birthday, swimmer.isPrivate ? null : swimmer.birthYear, swimmer.swims);
  /** Closing saves. What cannot be saved shows its error, and a second close drops it. */
  function close() {
    if (wasRefused) return onClose();
    setRefused(true);
    void saveThen(onClose);
  }

  return (
    <Sheet title={swimmer.name} onClose={close}>
      <Fragment key={swimmer.id}>
        <FormField
          {...inForm('birthday')}
          label="Birthday"
          as={(props) => <DateField {...props} missingYear="refused" />}
        />
        {conflict ? <Notice>{conflict}</Notice> : null}
        <FormField
          {...inForm('memberId')}
          label="Member id"
          hint="For entries. Only you and those you share with see it."
          autoCapitalize="characters"
          maxLength={MAX_MEMBER_ID_LENGTH}
        />
        <FormField
          {...inForm('trainingGroup')}
          label="Training group"
          as={(props) => <GroupField {...props} />}
        />
      </Fragment>
      <Row>
        <Button grow kind={next ? 'secondary' : 'primary'} label="Save" onPress={() => saveThen(onClose)} />
        {next && <Button grow label="Save and next" onPress={() => saveAndNext()} />}
      </Row>
      <Button
        kind="quiet"
        label="Open their times"
        onPress={() =>
          saveThen(() => {
            onClose();
            router.push(profileLink(swimmer.id));
          })
        }
      />
    </Sheet>
  );
}
