import { fork } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';
import path from 'node:path';
import { ApiError } from '@swimtrack/api/errors';
import type { Progress, ReaderJob, ReaderMessage, ReadyContents } from './reader-job.ts';

// TypeScript in a checkout, and JavaScript in the package.
const READER = new URL(`reader-process${path.extname(import.meta.url)}`, import.meta.url);

const asSentence = (cause: string) => cause.charAt(0).toUpperCase() + cause.slice(1).replace(/\.?$/, '.');

const pastLimit = (limit: string) =>
  new ApiError('too_large', `This file takes more than ${limit} to read. Try a part of it, such as one day.`);

/** Reads a file in a process of its own, which ends with the answer, at a limit, or when the caller gives up. */
export function readApart(job: ReaderJob, signal: AbortSignal, onProgress: (progress: Progress) => void) {
  const { seconds, megabytes } = job.limits;
  const cancelled = new ApiError('invalid', 'The request was cancelled');
  if (signal.aborted) return Promise.reject(cancelled);
  const reader = fork(READER, {
    // It has no use for the server's passwords.
    env: { NODE_COMPILE_CACHE: process.env.NODE_COMPILE_CACHE },
    execArgv: ['--heap-growing-percent=30'],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  // From here and not from the reader, so that its start and its threads give way to requests too.
  if (reader.pid) setPriority(reader.pid, Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  const { promise, resolve, reject } = Promise.withResolvers<ReadyContents>();
  const timer = setTimeout(() => reject(pastLimit(`${seconds} seconds`)), seconds * 1000);
  signal.addEventListener('abort', () => reject(cancelled));
  reader.on('error', reject);
  reader.on('exit', (code) =>
    reject(
      code === null ? pastLimit(`${megabytes} MB of memory`) : new Error(`The reader ended with ${code}`),
    ),
  );
  reader.on('message', (message: ReaderMessage) => {
    if ('progress' in message) onProgress(message.progress);
    else if ('contents' in message) resolve(message.contents);
    else if ('bugAt' in message) reject(new Error(`The reader failed: ${message.bugAt}`));
    else {
      const { refusal, question } = message;
      reject(new ApiError(question ? 'question' : 'invalid', asSentence(refusal), question ?? undefined));
    }
  });
  // A reader that dies while the file is on its way is reported by its exit.
  reader.send(job, () => {});
  return promise.finally(() => {
    clearTimeout(timer);
    reader.kill('SIGKILL');
  });
}
