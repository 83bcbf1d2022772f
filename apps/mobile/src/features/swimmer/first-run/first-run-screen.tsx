import type { PrivateSwimmer } from '@swimtrack/api/saved-swimmers';
import { lscName } from '@swimtrack/core/lsc';
import { countOf } from '@swimtrack/core/numbers';
import { newestEditions } from '@swimtrack/core/standards/editions';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { OpenFileButton } from '@/parts/files/open-file-button';
import { Lanes } from '@/parts/meet-day/lanes';
import { useCatalogue } from '@/resources/standards';
import { useDiscardGuard } from '@/shell/discard-guard';
import { SignedInOnly } from '@/shell/gates';
import { Screen } from '@/shell/screen';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { usePrivateSwimmerForm, WhereFields, WhoFields } from '../own-times/private-swimmer-form';
import { BringTimes } from './bring-times';

const STEPS = {
  who: { title: 'Who swims?', lead: 'See which cuts they have, and how far off the next ones are.' },
  where: { title: 'Where do they swim?', lead: 'So that we can suggest their own championships.' },
  times: { title: 'Bring their times', lead: 'Any one way is enough to start. You can add more later.' },
};

function StepHeading({ step }: { step: keyof typeof STEPS }) {
  const names = Object.keys(STEPS);
  return (
    <Card tone="accent">
      <Lanes />
      <Column gap="none">
        <Text variant="small" tone="onAccent">
          Step {names.indexOf(step) + 1} of {names.length}
        </Text>
        <Text variant="title" tone="onAccent" role="heading" aria-level={2}>
          {STEPS[step].title}
        </Text>
      </Column>
      <Text tone="onAccent">{STEPS[step].lead}</Text>
    </Card>
  );
}

function HomeCuts({ lsc }: { lsc: string }) {
  const catalogue = useCatalogue().data;
  if (!catalogue) return null;
  const { length } = newestEditions(catalogue).filter((cuts) => cuts.lsc === lsc);
  return (
    <Notice tone={length > 0 ? 'success' : 'accent'}>
      {length > 0
        ? `We have ${lscName(lsc)}’s cuts for ${countOf(length, 'meet')}.`
        : `We don’t have ${lscName(lsc)}’s cuts. After the next step you can bring them from its PDF.`}
    </Notice>
  );
}

function Steps() {
  const [step, setStep] = useState<keyof typeof STEPS>('who');
  const [details, setDetails] = useState<PrivateSwimmer | null>(null);
  const { control, handleSubmit, formState, getValues } = usePrivateSwimmerForm({});
  const lsc = useWatch({ control, name: 'lsc' });
  const markSaved = useDiscardGuard(formState.isDirty);

  const next = handleSubmit((checked) => {
    setDetails(checked);
    setStep(step === 'who' ? 'where' : 'times');
  });
  function skipWho() {
    setDetails(null);
    setStep('times');
  }
  const previous = (
    <Button
      kind="quiet"
      label="Previous step"
      onPress={() => setStep(step === 'times' && details ? 'where' : 'who')}
    />
  );

  // Each step has its own buttons, so that a quick "Next" on the following step is no double tap.
  return (
    <Column key={step}>
      <StepHeading step={step} />
      {step === 'who' && (
        <>
          <WhoFields control={control} onEnter={next} />
          <Button label="Next" onPress={next} />
          <Row spread wrap>
            <OpenFileButton kind="quiet" />
            <Button kind="quiet" label="Skip" onPress={skipWho} />
          </Row>
          <Text variant="small" tone="muted">
            A coach, or anyone with a meet’s results to hand, can open that file and pick swimmers from it.
          </Text>
        </>
      )}
      {step === 'where' && (
        <>
          <WhereFields control={control} onEnter={next} />
          {lsc ? <HomeCuts lsc={lsc} /> : null}
          <Button label="Next" onPress={next} />
          <Row spread>
            {previous}
            <Button kind="quiet" label="Skip" onPress={() => setStep('times')} />
          </Row>
        </>
      )}
      {step === 'times' && (
        <BringTimes details={details} startName={getValues('name')} onLeave={markSaved}>
          {previous}
        </BringTimes>
      )}
    </Column>
  );
}

/** Who swims, where, and their times. It ends on the swimmer's season. */
export const FirstRunScreen = () => (
  <Screen title="Welcome" back="/swimmers" narrow>
    <SignedInOnly reason="An account keeps your swimmers and their times on all your devices.">
      <Steps />
    </SignedInOnly>
  </Screen>
);
