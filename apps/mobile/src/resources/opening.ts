import type { FileAnswers } from '@swimtrack/api/files';
import { atom, getDefaultStore } from 'jotai';
import type { PickedFile } from '@/platform/pick-file';

export interface OpenChoices {
  /** What the screen already knows, such as `{ records: 'Club records' }`. */
  answers?: FileAnswers;
  /** Handed on to the screen that shows the file, such as `{ swimmerId }`. */
  params?: Record<string, string>;
}

export interface Opening extends OpenChoices {
  key: number;
  files: PickedFile[];
}

/** The files that the user has just chosen, until they are read or given up. */
export const openingAtom = atom<Opening | null>(null);

let openings = 0;

/** Reads files, asks what they leave unsaid, and goes to the screen for what they hold. */
export function openFiles(files: PickedFile[], choices?: OpenChoices): void {
  if (files.length > 0) getDefaultStore().set(openingAtom, { ...choices, files, key: ++openings });
}

/** The same for pasted text. */
export const openText = (text: string, choices?: OpenChoices): void =>
  openFiles(
    [{ name: 'Pasted text', size: null, bytes: async () => new TextEncoder().encode(text) }],
    choices,
  );
