import { addDays, dateOf, toTypedDate } from '@swimtrack/core/calendar';

export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** A date as a user would type it. */
export const inDays = (days) => toTypedDate(addDays(dateOf(Date.now()), days));

/** The keys of the offline copy and of the unsent writes. */
export const storedKeys = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('keyval-store'));
    return resultOf(database.transaction('keyval').objectStore('keyval').getAllKeys());
  });
