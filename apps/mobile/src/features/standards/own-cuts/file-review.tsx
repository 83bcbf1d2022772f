import type { FileAnswers } from '@swimtrack/api/files';
import { countOf } from '@swimtrack/core/numbers';
import { useMemo } from 'react';
import { ActivityIndicator } from 'react-native';
import { QuestionForm } from '@/parts/files/question-form';
import { UnreadLines } from '@/parts/files/unread-lines';
import { WithOpenedFiles } from '@/parts/files/with-opened-files';
import { answerFile, useOpenedFiles, type OpenedFile } from '@/resources/files';
import { useAction } from '@/sync/use-action';
import { Notice } from '@/ui/notice';
import { CutsEditor } from './cuts-editor';
import { CutsFrame } from './cuts-frame';
import { draftOfFiles } from './draft';
import { useFirstSave } from './use-first-save';

const TITLE = 'Check these cuts';

function Question({ file }: { file: OpenedFile }) {
  const answer = useAction((answers: FileAnswers) => answerFile(file, answers));
  const [asked] = file.contents.questions;
  return (
    <>
      {asked && <QuestionForm {...asked} onAnswer={answer.mutate} />}
      {answer.isPending && <ActivityIndicator aria-label="Working" />}
      {answer.error && <Notice tone="danger">{answer.error.message}</Notice>}
    </>
  );
}

function Review({ files }: { files: [OpenedFile, ...OpenedFile[]] }) {
  const { draft, leftOut, secondTimes } = useMemo(() => draftOfFiles(files), [files]);
  const used = files.filter((file) => !leftOut.includes(file));
  const { eventFile } = files[0].contents;
  return (
    <CutsEditor
      title={TITLE}
      source={used.map(({ name }) => name).join(', ')}
      opened={draft}
      saving={useFirstSave(draft.facts, eventFile)}
      notices={
        <>
          {eventFile && draft.rows.length === 0 && (
            <Notice>This event file has no cuts, so its meet may be open to all.</Notice>
          )}
          {eventFile?.warnings.map((warning) => (
            <Notice key={warning}>{warning}</Notice>
          ))}
          {leftOut.map(({ id, name }) => (
            <Notice key={id}>
              {name} has cuts for the same events, so it is left out. Open it by itself next.
            </Notice>
          ))}
          {secondTimes > 0 && (
            <Notice>
              The file gives two times for {countOf(secondTimes, 'cut')}, perhaps for different meets. The
              faster is shown.
            </Notice>
          )}
          <UnreadLines lines={used.flatMap(({ contents }) => contents.unread)} />
        </>
      }
    />
  );
}

/** What was read from a file or pasted text, once everything that it leaves unsaid has been asked. */
export function FileReview({ ids }: { ids: string }) {
  const files = useOpenedFiles(ids);
  const asking = files.find(({ contents }) => contents.questions.length > 0);
  if (files.length > 0 && !asking)
    return <WithOpenedFiles>{(opened) => <Review files={opened} />}</WithOpenedFiles>;
  return (
    <CutsFrame title={TITLE} subtitle={asking?.name}>
      <WithOpenedFiles>{() => asking && <Question file={asking} />}</WithOpenedFiles>
    </CutsFrame>
  );
}
