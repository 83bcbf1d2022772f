import * as api from '@swimtrack/api/kept-swims';
import { listSavedSwimmers } from '@swimtrack/api/saved-swimmers';
import { queryClient } from '@/sync/cache';
import { request } from '@/sync/client';
import { sendOutbox } from '@/sync/outbox';
import { identify, useApiList } from '@/sync/query';
import { currentScope } from '@/sync/space';

// These writes need a connection, as reading the file did. A season's swims would also swamp the outbox.

export const useKeptFiles = () => useApiList(api.listKeptFiles, {}, { offline: true });

/** The saved swimmers say whose kept swims have changed, and only those are fetched again. */
const refresh = () =>
  Promise.all(
    [listSavedSwimmers, api.listKeptFiles].map((list) =>
      queryClient.invalidateQueries({ queryKey: identify(list, {}, currentScope()).queryKey }),
    ),
  );

/** Well under the server's megabyte, and quick enough on a weak signal. */
const PART_CHARACTERS = 200_000;

function inParts(swims: readonly api.SwimToKeep[]): api.SwimToKeep[][] {
  const parts: api.SwimToKeep[][] = [];
  let size = Infinity;
  for (const swim of swims) {
    if (size > PART_CHARACTERS) {
      parts.push([]);
      size = 0;
    }
    parts.at(-1)?.push(swim);
    size += JSON.stringify(swim).length;
  }
  return parts;
}

interface FileName {
  id: string;
  name: string;
}

const put = ({ id, name }: FileName, body: { swims: api.SwimToKeep[]; newSwimmers?: api.SwimmerToAdd[] }) =>
  request(api.keepSwims, { params: { fileId: id }, body: { ...body, name: name.slice(0, 200) } });

export async function addSwimmersFrom(file: FileName, newSwimmers: api.SwimmerToAdd[]): Promise<void> {
  await put(file, { newSwimmers, swims: [] });
  await refresh();
}

/** Safe to try again after a failure part of the way through. */
export async function keepSwims(
  files: (FileName & { swims: api.SwimToKeep[] })[],
  onProgress: (percent: number) => void,
): Promise<void> {
  // A swimmer may have been added a moment ago.
  await sendOutbox();
  const parts = files.flatMap((file) => inParts(file.swims).map((swims) => ({ file, swims })));
  for (const [at, { file, swims }] of parts.entries()) {
    await put(file, { swims });
    onProgress((100 * (at + 1)) / parts.length);
  }
  await refresh();
}

export async function undoFiles(fileIds: string[]): Promise<void> {
  await sendOutbox();
  for (const fileId of fileIds) await request(api.undoFile, { params: { fileId } });
  await refresh();
}

export async function removeKeptSwim(swimId: string): Promise<void> {
  await request(api.deleteKeptSwim, { params: { swimId } });
  await refresh();
}
