import { getFileProgress, readFile, type FileAnswers } from '@swimtrack/api/files';
import type { ReadOptions } from '@swimtrack/formats/options';
import { Answer } from '../../http/answer.ts';
import { route } from '../../http/route.ts';
import { readApart } from './read-apart.ts';
import type { Progress } from './reader-job.ts';
import { createReadingQueue } from './reading-queue.ts';

const limits = { seconds: 90, megabytes: 640 };
const inTurn = createReadingQueue();
/** By account and the id that the app chose. Another server behind the same address just shows none. */
const progress = new Map<string, Progress>();

const optionsOf = ({ columns, skipImpossible, ...answers }: FileAnswers): ReadOptions => ({
  ...answers,
  columns: columns === undefined ? undefined : Object.fromEntries(new URLSearchParams(columns)),
  skipImpossible: skipImpossible === 'true',
});

export const fileRoutes = [
  route(readFile, async ({ user, http, query: { progressId, ...answers } }) => {
    const bytes = new Uint8Array(await http.req.arrayBuffer());
    const key = `${user.id} ${progressId}`;
    const job = { bytes, options: optionsOf(answers), limits };
    const read = () => readApart(job, http.req.raw.signal, (pages) => progress.set(key, pages));
    const { json, gzipped } = await inTurn(user.id, bytes.length, read).finally(() => progress.delete(key));
    return new Answer(json, gzipped);
  }),

  route(
    getFileProgress,
    async ({ user, params }) => progress.get(`${user.id} ${params.progressId}`) ?? { pagesRead: 0, pages: 0 },
  ),
];
