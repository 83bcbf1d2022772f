// What the server and the process that reads a user's file say to each other.
import type { FileQuestion } from '@swimtrack/api/files';
import type { ReadOptions } from '@swimtrack/formats/options';

interface ReaderLimits {
  seconds: number;
  megabytes: number;
}

export interface ReaderJob {
  bytes: Uint8Array;
  options: ReadOptions;
  limits: ReaderLimits;
}

export interface Progress {
  pagesRead: number;
  pages: number;
}

/** The contents come ready to send, since a large meet's would keep the server's own thread busy. */
export interface ReadyContents {
  json: string;
  gzipped: Uint8Array<ArrayBuffer>;
}

export type ReaderMessage =
  | { progress: Progress }
  | { contents: ReadyContents }
  | { refusal: string; question: FileQuestion | null }
  | { bugAt: string };
