import { API_BASE, API_HEADER } from '@swimtrack/api/endpoint';
import { getHealth } from '@swimtrack/api/server-status';
import { ANSWER_PATIENCE_MS } from '@/sync/client';

/** Why the app cannot use this address, if it cannot. Nothing of the present account is sent. */
export async function problemWithServer(address: string): Promise<string | null> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), ANSWER_PATIENCE_MS);
  try {
    const response = await fetch(address + API_BASE + getHealth.path, {
      signal: abort.signal,
      credentials: 'omit',
      // A redirect could lead to plain http, and would drop the session from later calls.
      redirect: 'manual',
    });
    if (response.status >= 300 && response.status < 400)
      return 'That address forwards to another. Open it in a browser, and type the one that it leads to.';
    if (!response.headers.has(API_HEADER))
      return 'Something answered, but not a Swimming Standards Tracker server. Check the address.';
    return response.ok ? null : 'That server is not ready. Try again in a moment.';
  } catch {
    return `Couldn't reach ${address}. Check the address and your connection.`;
  } finally {
    clearTimeout(timer);
  }
}
