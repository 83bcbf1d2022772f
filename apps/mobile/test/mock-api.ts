import { http, HttpResponse } from 'msw';
import { getResponse } from 'msw/utils/get-response';

let handlers = [];
export const network = { isUp: true };

/** Answers a call with JSON, a Response, or a function of msw's request details that gives either. */
export function mockApi(method, path, answer) {
  handlers.unshift(
    http[method](`*/api${path}`, async (details) => {
      const result = typeof answer === 'function' ? await answer(details) : answer;
      return result instanceof Response ? result : HttpResponse.json(result);
    }),
  );
}

export const page = (items) => ({ items, next: null });
export const refusal = (status, code, message) => HttpResponse.json({ error: { code, message } }, { status });

export function resetApi() {
  handlers = [];
  network.isUp = true;
  mockApi('get', '/*', () => refusal(404, 'not_found', 'Not mocked'));
  mockApi('get', '/health', { ok: true, demo: false });
  mockApi('get', '/publications', page([]));
  mockApi('get', '/users/me/:list', page([]));
  mockApi('get', '/users/me/plan', { plan: 'free', premiumExpires: null });
}

// Expo's fetch bypasses msw's interceptors, so the handlers are asked directly and no socket is ever opened.
export async function mockFetch(input, init) {
  if (!network.isUp) throw new TypeError('Network request failed');
  const response = await getResponse(handlers, new Request(input, init));
  return response ?? refusal(404, 'not_found', `Not mocked: ${init.method} ${input}`);
}
