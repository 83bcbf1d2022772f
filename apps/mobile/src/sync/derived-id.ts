import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

/** A UUID (version 8) that is the same on every device, so that two people who add one thing make one row. */
export async function derivedId(...facts: unknown[]): Promise<string> {
  const hex = await digestStringAsync(CryptoDigestAlgorithm.SHA256, JSON.stringify(facts));
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
