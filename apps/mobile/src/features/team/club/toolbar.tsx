import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import type { PdfPage } from '@/platform/pdf/page';
import { sharePdf } from '@/platform/pdf/share-pdf';
import { useAction } from '@/sync/use-action';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { useIsWide } from '@/ui/theme';
import { toast } from '@/ui/toast';

interface PdfButtonProps {
  label: string;
  title: string;
  pages: () => PdfPage[];
}

function PdfButton({ label, title, pages }: PdfButtonProps) {
  const pdf = useAction(
    async () => sharePdf(title, ...pages()),
    () => toast("Couldn't make the PDF. Try again."),
  );
  return (
    <Button
      kind="secondary"
      icon={FileDown}
      label={label}
      busy={pdf.isPending}
      onPress={() => pdf.mutate()}
    />
  );
}

/** A screen's chips, with its PDF button beside them on a laptop and below them on a phone. */
export function Toolbar({ pdf, children }: { pdf?: PdfButtonProps; children: ReactNode }) {
  const isWide = useIsWide();
  const Layout = isWide ? Row : Column;
  return (
    <Layout>
      <Row wrap grow={isWide}>
        {children}
      </Row>
      {pdf && <PdfButton {...pdf} />}
    </Layout>
  );
}
