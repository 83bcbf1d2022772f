import { ApiError } from '@swimtrack/api/errors';
import {
  fileQuestion,
  getFileProgress,
  MAX_FILE_MB,
  readFile,
  type FileAnswers,
  type FileContents,
  type FileQuestion,
} from '@swimtrack/api/files';
import { randomUUID } from 'expo-crypto';
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import type { PickedFile } from '@/platform/pick-file';
import { request } from '@/sync/client';
import { userAtom } from '@/sync/session';

/** A file that has been read. It is held in memory only, so a reload or a sign-out loses it. */
export interface OpenedFile {
  id: string;
  name: string;
  contents: FileContents;
  source: PickedFile;
  answers: FileAnswers;
}

export interface ReadWatcher {
  cancelled?: AbortSignal;
  onProgress?: (progress: { pagesRead: number; pages: number }) => void;
}

const PROGRESS_MS = 700;

/** Throws an error that `questionIn` can read, where the file leaves something unsaid. */
export async function readPickedFile(
  source: PickedFile,
  answers: FileAnswers,
  { cancelled = new AbortController().signal, onProgress }: ReadWatcher = {},
): Promise<OpenedFile> {
  if (Number(source.size) > MAX_FILE_MB * 2 ** 20)
    throw new ApiError('too_large', `A file may be at most ${MAX_FILE_MB} MB`);
  const [id, bytes] = [randomUUID(), await source.bytes()];
  const askProgress = () =>
    request(getFileProgress, { params: { progressId: id } }).then(onProgress, () => {});
  const timer = onProgress && setInterval(() => void askProgress(), PROGRESS_MS);
  try {
    const input = { query: { ...answers, progressId: id } };
    const contents = await request(readFile, input, undefined, { bytes, cancelled });
    return { id, name: source.name, contents, source, answers };
  } finally {
    clearInterval(timer);
  }
}

export const questionIn = (error: unknown): FileQuestion | undefined =>
  error instanceof ApiError && error.code === 'question'
    ? fileQuestion.safeParse(error.details).data
    : undefined;

const store = getDefaultStore();
const openedAtom = atom<OpenedFile[]>([]);
store.sub(
  atom((get) => get(userAtom)?.id),
  () => store.set(openedAtom, []),
);

/** Earlier files may still be on a screen in another tab. */
const EARLIER_FILES_HELD = 5;

export const holdFiles = (files: OpenedFile[]): void =>
  store.set(openedAtom, (earlier) => [...earlier.slice(-EARLIER_FILES_HELD), ...files]);

/** Reads an open file again with more answers. Screens that show it get its new contents. */
export async function answerFile({ id, source, answers }: OpenedFile, more: FileAnswers): Promise<void> {
  const read = await readPickedFile(source, { ...answers, ...more });
  store.set(openedAtom, (files) => files.map((file) => (file.id === id ? { ...read, id } : file)));
}

/** `ids` is a route's `files` parameter. */
export function useOpenedFiles(ids: string | undefined): OpenedFile[] {
  const opened = useAtomValue(openedAtom);
  return useMemo(() => opened.filter(({ id }) => ids?.includes(id)), [opened, ids]);
}
