import type { ReactNode } from 'react';
import { SignedInOnly } from '@/shell/gates';
import { Screen } from '@/shell/screen';

/** The screen around each step that comes before the table. */
export function CutsFrame({
  children,
  ...heading
}: {
  title: string;
  subtitle?: string;
  children: ReactNode;
}) {
  return (
    <Screen {...heading} back="/standards" narrow>
      <SignedInOnly reason="Your own cuts are kept with your account, and only those you share it with see them.">
        {children}
      </SignedInOnly>
    </Screen>
  );
}
