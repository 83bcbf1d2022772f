import type * as Native from './session-token';

// The browser holds the session in an HttpOnly cookie, out of any script's reach.
export const readToken: typeof Native.readToken = async () => null;
export const keepToken: typeof Native.keepToken = async () => {};
export const COOKIES: typeof Native.COOKIES = 'same-origin';
