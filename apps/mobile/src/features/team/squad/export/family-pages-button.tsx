import Printer from 'lucide-react-native/icons/printer';
import { sharePdf } from '@/platform/pdf/share-pdf';
import { Failure } from '@/shell/failure';
import { useToday } from '@/sync/today';
import { useAction } from '@/sync/use-action';
import { Button } from '@/ui/button';
import type { Entered } from '../data';
import { sortMembers, type Member } from '../members';
import { ownEntries } from '../tally';
import { familyPage } from './family-page';

interface FamilyPagesProps {
  label: string;
  members: Member[];
  entered: Entered;
}

/** A PDF with a page for each of these swimmers who is entered. It needs no connection. */
export function FamilyPagesButton({ label, members, entered }: FamilyPagesProps) {
  const today = useToday();
  const racing = sortMembers(members, 'name').filter((member) => ownEntries(entered, member).isRacing);
  const whose = racing.length === 1 ? racing[0]?.profile.swimmer.name : 'Entries';
  const share = useAction(() =>
    sharePdf(
      `${whose} at ${entered.terms.meetName}`,
      ...racing.map((member) => familyPage(entered, member, today)),
    ),
  );
  if (racing.length === 0) return null;
  return (
    <>
      <Button kind="secondary" icon={Printer} label={label} busy={share.isPending} onPress={share.mutate} />
      <Failure error={share.error} />
    </>
  );
}
