import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/buttons/Button';
import { EditorLayout } from '@/components/layout/EditorLayout';
import { Loaded } from '@/components/layout/Loaded';
import { DocumentPreview } from '@/components/pdf/DocumentPreview';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useMissingImages, usePdfExport, usePrintable, type Printable } from '@/hooks/pdf/usePdfPreview';
import type { ScreenProps } from '@/navigation/routes';
import { hasHeader } from '@/services/pdf/quoteDocument';
import { SEND_LABEL } from '@/services/pdf/sendPdf';
import { Refusal } from '@/utils/refusal';
import { counted } from '@/utils/wording';

export function PdfPreviewScreen({ route }: ScreenProps<'PdfPreview'>): ReactElement {
  const query = usePrintable(route.params.id);
  return (
    <Loaded query={query}>
      {(printable) =>
        printable instanceof Refusal ? (
          <EmptyState icon="picture-as-pdf" title="This quote can't be exported" hint={printable.message} />
        ) : (
          <Preview {...printable} />
        )
      }
    </Loaded>
  );
}

function Preview({ document, closed }: Printable): ReactElement {
  const navigation = useNavigation();
  const missing = useMissingImages(document);
  const { submission, send } = usePdfExport(document);
  const { busy } = submission;

  return (
    <EditorLayout
      submission={submission}
      actions={
        <Button title={busy ? 'Making the PDF…' : SEND_LABEL} icon="picture-as-pdf" disabled={busy} onPress={send} />
      }
    >
      {hasHeader(document) ? null : closed ? (
        <Notice
          tint="warning"
          message="This quote was closed while your business profile was empty, so it has no header. To send it with one, fill in the profile in Settings and duplicate the quote."
        />
      ) : (
        <Notice tint="warning" message="Your business profile is empty, so the PDF won't say who it is from.">
          <Button title="Fill in your profile" kind="outline" onPress={() => navigation.navigate('ProfileEditor')} />
        </Notice>
      )}
      {missing > 0 ? (
        <Notice
          tint="warning"
          message={`${counted(missing, 'image')} from your other device can't be shown yet. A PDF made now goes without.`}
        />
      ) : null}
      <DocumentPreview document={document} />
    </EditorLayout>
  );
}
