import { API_HEADER, API_VERSION } from '@swimtrack/api/endpoint';
import { http, HttpResponse } from 'msw';
import { getResponse } from 'msw/utils/get-response';

let handlers = [];
/** `instead` answers every call in the server's place, as a Wi-Fi sign-in page does. */
export const network = { isUp: true, instead: undefined, serverVersion: API_VERSION };

/** Answers a call with JSON, a Response, or a function of msw's request details that gives either. */
export function mockApi(method, path, answer) {
  handlers.unshift(
    http[method](`*/api${path}`, async (details) => {
      const result = typeof answer === 'function' ? await answer(details) : answer;
      return result instanceof Response
        ? result
        : HttpResponse.json(result, { headers: { [API_HEADER]: String(network.serverVersion) } });
    }),
  );
}

export const page = (items) => ({ items, next: null });
export const refusal = (status, code, message) =>
  HttpResponse.json(
    { error: { code, message } },
    { status, headers: { [API_HEADER]: String(network.serverVersion) } },
  );

export function resetApi() {
  handlers = [];
  Object.assign(network, { isUp: true, instead: undefined, serverVersion: API_VERSION });
  mockApi('get', '/*', () => refusal(404, 'not_found', 'Not mocked'));
  mockApi('get', '/health', { ok: true, demo: false });
  mockApi('get', '/publications', page([]));
  mockApi('get', '/users/me/:list', page([]));
  // Every poll finds news, so that the app sees whatever a test has mocked since.
  mockApi('get', '/users/me/revision', () => ({ revision: String(Date.now()) }));
  mockApi('get', '/users/me/plan', { plan: 'free', premiumExpires: null });
}

// Expo's fetch bypasses msw's interceptors, so the handlers are asked directly and no socket is ever opened.
export async function mockFetch(input, init) {
  if (!network.isUp) throw new TypeError('Network request failed');
  if (network.instead) return network.instead(init);
  const response = await getResponse(handlers, new Request(input, init));
  return response ?? refusal(404, 'not_found', `Not mocked: ${init.method} ${input}`);
}
