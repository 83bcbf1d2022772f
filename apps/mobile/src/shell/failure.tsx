import { Unreachable } from '@/sync/client';
import { Notice } from '@/ui/notice';

export function Failure({ error, unreachable }: { error: Error | null; unreachable?: string }) {
  if (!error) return null;
  return <Notice tone="danger">{(error instanceof Unreachable && unreachable) || error.message}</Notice>;
}
