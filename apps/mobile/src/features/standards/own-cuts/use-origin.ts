import { useLocalSearchParams } from 'expo-router';
import type { CutsOrigin } from '@/parts/meets/links';

/** Whom the cuts are for. Each step hands this on to the next. */
export function useOrigin(): CutsOrigin {
  const { swimmerId, for: whom } = useLocalSearchParams<CutsOrigin>();
  return whom === 'squad' ? { for: whom } : swimmerId ? { swimmerId } : {};
}
