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
import type { PickedFile } from '@/platform/pick-file';
import { request } from '@/sync/client';

/** A file that has been read. It is held in memory only, so a reload or a sign-out loses it. */
export interface OpenedFile {
  id: string;
  name: string;
  contents: FileContents;
  source: PickedFile;
  answers: FileAnswers;
}

interface ReadWatcher {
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
