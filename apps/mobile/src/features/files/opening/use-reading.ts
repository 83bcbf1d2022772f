import type { FileAnswers, FileQuestion } from '@swimtrack/api/files';
import { useEffect, useState } from 'react';
import type { PickedFile } from '@/platform/pick-file';
import { fileReader, type OpenedFile } from '@/resources/files';
import type { Opening } from '@/resources/opening';

export interface FileReading {
  source: PickedFile;
  answers: FileAnswers;
  opened?: OpenedFile;
  error?: Error;
  question?: FileQuestion;
}

/** A sheet may ask about more columns once the first are known. */
const withAnswers = (earlier: FileAnswers, more: FileAnswers): FileAnswers => ({
  ...earlier,
  ...more,
  ...(earlier.columns && more.columns && { columns: `${earlier.columns}&${more.columns}` }),
});

/** Reads the files one after another, as the server does. Unmounting cancels. */
export function useReading({ files, answers = {} }: Opening) {
  const [readings, setReadings] = useState<FileReading[]>(() => files.map((source) => ({ source, answers })));
  const [progress, setProgress] = useState<{ of: FileReading; pagesRead: number; pages: number }>();
  const current = readings.find(({ opened, error }) => !opened && !error);

  const replace = (old: FileReading, next: FileReading) =>
    setReadings((all) => all.map((reading) => (reading === old ? next : reading)));

  useEffect(() => {
    if (!current) return;
    const cancel = new AbortController();
    const finish = (outcome: Partial<FileReading>) => {
      if (!cancel.signal.aborted) replace(current, { ...current, ...outcome });
    };
    const read = async ({ readPickedFile, questionIn }: Awaited<ReturnType<typeof fileReader>>) =>
      readPickedFile(current.source, current.answers, {
        cancelled: cancel.signal,
        onProgress: (pages) => pages.pages > 0 && setProgress({ of: current, ...pages }),
      }).then(
        (opened) => ({ opened }),
        (error: Error) => ({ error, question: questionIn(error) }),
      );
    fileReader()
      .then(read)
      .then(finish, (error: Error) => finish({ error }));
    return () => cancel.abort();
  }, [current]);

  return {
    readings,
    current,
    progress: progress?.of === current ? progress : undefined,
    readAgain: (reading: FileReading, more: FileAnswers = {}) =>
      replace(reading, { source: reading.source, answers: withAnswers(reading.answers, more) }),
    leaveOut: (reading: FileReading) =>
      replace(reading, { ...reading, error: new Error('Left out'), question: undefined }),
  };
}
