import { z } from 'zod';

const LOCAL_NAME = /^(localhost|.+\.local|\[::1\])$/;
const PRIVATE_IPV4 = /^((10|127)\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;

/** Never in a release, since a pool's Wi-Fi is a local network too. */
const mayBePlain = ({ hostname }: URL) =>
  __DEV__ && (LOCAL_NAME.test(hostname) || PRIVATE_IPV4.test(hostname));

function urlOf(text: string): URL | null {
  try {
    if (text.includes('://')) return new URL(text);
    const plain = new URL(`http://${text}`);
    return mayBePlain(plain) ? plain : new URL(`https://${text}`);
  } catch {
    return null;
  }
}

/** Reads a host name, or any link copied from the web app, as the server's origin. */
const address = z.string().transform((text, context) => {
  const url = urlOf(text.trim().toLowerCase());
  if (!url || !/^https?:$/.test(url.protocol) || url.username) {
    context.addIssue('Type an address such as swim.example.org');
  } else if (url.protocol === 'http:' && !mayBePlain(url)) {
    context.addIssue('Use https, which keeps your password private');
  }
  return url?.origin ?? z.NEVER;
});

export const serverForm = z.object({ address });
