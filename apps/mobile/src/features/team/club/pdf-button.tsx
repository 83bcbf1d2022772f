import FileDown from 'lucide-react-native/icons/file-down';
import type { PdfPage } from '@/platform/pdf/page';
import { sharePdf } from '@/platform/pdf/share-pdf';
import { useAction } from '@/sync/use-action';
import { Button } from '@/ui/button';
import { toast } from '@/ui/toast';

interface PdfButtonProps {
  label: string;
  title: string;
  pages: () => PdfPage[];
}

export function PdfButton({ label, title, pages }: PdfButtonProps) {
  const pdf = useAction(
    async () => sharePdf(title, ...pages()),
    () => toast("Couldn't make the PDF. Try again."),
  );
  return <Button icon={FileDown} label={label} busy={pdf.isPending} onPress={() => pdf.mutate()} />;
}
