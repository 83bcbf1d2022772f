import { API_VERSION } from '@swimtrack/api/endpoint';
import { atom, getDefaultStore } from 'jotai';

// An installed app can be months older or newer than its server. It carries on for as long as calls work,
// ignoring fields that it does not know, and names the side to update when one does not.

const store = getDefaultStore();

let serverVersion = API_VERSION;

/** What to update, once a call has failed because the app and the server are of different releases. */
export const updateAdviceAtom = atom<string | null>(null);

export function noteServerVersion(version: number): void {
  if (version !== serverVersion) store.set(updateAdviceAtom, null);
  serverVersion = version;
}

/** For a call that the server lacks, or an answer that the app cannot read. Returns the message to show. */
export function reportMismatch(): string {
  if (serverVersion === API_VERSION) return "The app did not understand the server's answer.";
  const advice =
    serverVersion < API_VERSION
      ? 'This server is too old for parts of the app. Ask whoever runs it to update it.'
      : 'The server is newer than this app. Update the app to use all of it.';
  store.set(updateAdviceAtom, advice);
  return advice;
}
