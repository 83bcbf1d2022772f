import type { FileAnswers } from '@swimtrack/api/files';
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { userAtom } from '@/sync/session';
import type { OpenedFile } from './read-file';

export type { OpenedFile };

/** Loaded late, to keep the shapes of every kind of file out of the web's first download. */
export const fileReader = () => import('./read-file');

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
  const { readPickedFile } = await fileReader();
  const read = await readPickedFile(source, { ...answers, ...more });
  store.set(openedAtom, (files) => files.map((file) => (file.id === id ? { ...read, id } : file)));
}

/** `ids` is a route's `files` parameter. */
export function useOpenedFiles(ids: string | undefined): OpenedFile[] {
  const opened = useAtomValue(openedAtom);
  return useMemo(() => opened.filter(({ id }) => ids?.includes(id)), [opened, ids]);
}
