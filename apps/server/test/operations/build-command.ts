import { build } from 'tsdown';

/** These tests start the command hundreds of times, and the packaged one starts soonest. */
export default async function buildCommand() {
  await build({ logLevel: 'warn' });
}
