import { ApiError } from '@swimtrack/api/errors';
import { countOf } from '@swimtrack/core/numbers';
import { router } from 'expo-router';
import { getDefaultStore } from 'jotai';
import { useEffect } from 'react';
import { ActivityIndicator } from 'react-native';
import { OpenFileButton } from '@/parts/files/open-file-button';
import { QuestionForm } from '@/parts/files/question-form';
import { capitalized } from '@/parts/files/question-wording';
import { holdFiles, type OpenedFile } from '@/resources/files';
import { openingAtom, type Opening } from '@/resources/opening';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { joinFacts } from '@/ui/wording';
import { DESTINATIONS } from './destinations';
import { useReading, type FileReading } from './use-reading';

const close = () => getDefaultStore().set(openingAtom, null);

/** Each kind's screen is opened, with the first file's on top. */
function show(files: OpenedFile[], params: Opening['params']) {
  holdFiles(files);
  close();
  // An event file sets a meet up for a coach, unless it was opened for its cuts.
  const screenOf = ({ contents: { kind } }: OpenedFile) =>
    DESTINATIONS[kind === 'events' && params?.want === 'cuts' ? 'standards' : kind];
  for (const pathname of [...new Set(files.map(screenOf))].reverse()) {
    const ids = files.filter((file) => screenOf(file) === pathname).map(({ id }) => id);
    if (pathname) router.push({ pathname, params: { ...params, files: ids.join() } }, { withAnchor: true });
    else toast('The app has no use for that kind of file.');
  }
}

function Progress({ readings, current, progress }: ReturnType<typeof useReading>) {
  const done = readings.filter(({ opened, error }) => opened ?? error).length;
  const share = progress ? progress.pagesRead / progress.pages : 0;
  return (
    <>
      <Row gap="md">
        <ActivityIndicator color={useColors().accent} aria-label="Working" />
        <Column gap="none" grow>
          <Text bold numberOfLines={2}>
            {current?.source.name}
          </Text>
          <Text variant="small" tone="muted" aria-live="polite">
            {joinFacts(
              readings.length > 1 && `File ${done + 1} of ${readings.length}`,
              progress ? `Page ${progress.pagesRead} of ${progress.pages}` : 'Reading',
            )}
          </Text>
        </Column>
      </Row>
      <ProgressBar label="Read so far" percent={(100 * (done + share)) / readings.length} />
      <Button kind="secondary" label="Cancel" onPress={close} />
    </>
  );
}

/** The file itself is not at fault. */
const mayPass = (error?: Error) =>
  !(error instanceof ApiError) || ['rate_limited', 'unavailable', 'internal'].includes(error.code);

function Failure({ reading: { source, error }, onRetry }: { reading: FileReading; onRetry: () => void }) {
  return (
    <Column gap="xs">
      <Text bold>{source.name}</Text>
      <Notice
        tone="danger"
        action={mayPass(error) && <Button kind="quiet" label="Try again" onPress={onRetry} />}
      >
        {capitalized(error?.message ?? '')}
      </Notice>
    </Column>
  );
}

export default function OpeningSheet({ opening }: { opening: Opening }) {
  const state = useReading(opening);
  const { readings, current, readAgain, leaveOut } = state;
  const opened = readings.flatMap((reading) => reading.opened ?? []);
  const failed = readings.filter(({ error }) => error);
  const asking = failed.find((reading) => reading.question);
  const question = asking?.question;

  useEffect(() => {
    const files = readings.flatMap((reading) => reading.opened ?? []);
    if (files.length === readings.length) show(files, opening.params);
  }, [readings, opening]);

  if (current || failed.length === 0) {
    return (
      <Sheet title="Opening" onClose={close}>
        <Progress {...state} />
      </Sheet>
    );
  }
  if (asking?.error && question) {
    return (
      <Sheet title={asking.source.name} onClose={close}>
        <QuestionForm
          message={asking.error.message}
          question={question}
          onAnswer={(more) => readAgain(asking, more)}
        />
        {readings.length > 1 && (
          <Button kind="quiet" label="Leave this file out" onPress={() => leaveOut(asking)} />
        )}
      </Sheet>
    );
  }
  return (
    <Sheet title={`Couldn't open ${failed.length === 1 ? 'this file' : 'these files'}`} onClose={close}>
      {failed.map((reading, at) => (
        <Failure key={at} reading={reading} onRetry={() => readAgain(reading)} />
      ))}
      {opened.length > 0 ? (
        <Button
          label={`Go on with ${countOf(opened.length, 'file')}`}
          onPress={() => show(opened, opening.params)}
        />
      ) : (
        <OpenFileButton label="Open another file" answers={opening.answers} params={opening.params} />
      )}
    </Sheet>
  );
}
