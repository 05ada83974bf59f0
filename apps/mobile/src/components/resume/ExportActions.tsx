import { CV_MARGIN, cvHtml, cvText, layOutCv, type Cv, type ResumeDocument } from '@community/domain/resume';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Layout';
import { LinkRow, RowGroup, SwitchRow } from '@/components/ui/Rows';
import { WideButton } from '@/components/ui/WideButton';
import { useCvWording } from '@/hooks/resume/useCvWording';
import { copyText } from '@/platform/clipboard';
import { printPage } from '@/platform/print-page';
import { saveFile } from '@/platform/save-file';
import { toast } from '@/platform/toast';

const fileNameOf = (name: string): string => [...(name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []), 'CV'].join('-');

/** The three ways out: a PDF, text to paste, and JSON Resume. */
export function ExportActions({ resume }: { resume: ResumeDocument }): ReactNode {
  const { t } = useTranslation('resume');
  const wording = useCvWording();
  const [withContact, setWithContact] = useState(true);
  const [printing, setPrinting] = useState(false);
  const { phone, email, ...basics } = resume.basics;
  const contact = [phone, email].filter(Boolean).join(' · ');
  const shared = withContact ? resume : { ...resume, basics };
  const name = fileNameOf(basics.name);

  const cv = (): Cv => layOutCv(shared, wording);
  const failed = (): void => toast.error(t('export.failed'));
  const saveJson = (): Promise<void> =>
    saveFile({
      name: `${name}.json`,
      text: JSON.stringify(shared, null, 2),
      mimeType: 'application/json',
    }).catch(failed);

  async function print(): Promise<void> {
    setPrinting(true);
    await printPage({ name, html: cvHtml(cv()), margin: CV_MARGIN }).catch(failed);
    setPrinting(false);
  }

  return (
    <Column gap="cards">
      <WideButton
        icon="document-text-outline"
        label={t('export.pdf')}
        detail={t('export.pdfDetail')}
        loading={printing}
        onPress={() => void print()}
      />
      <RowGroup>
        <LinkRow
          icon="copy-outline"
          tone="info"
          label={t('export.text')}
          detail={t('export.textDetail')}
          onPress={() => void copyText(cvText(cv()))}
        />
        <LinkRow
          icon="code-slash-outline"
          tone="success"
          label={t('export.json')}
          detail={t('export.jsonDetail')}
          onPress={() => void saveJson()}
        />
        {contact !== '' && (
          <SwitchRow
            icon="call-outline"
            tone="warning"
            label={t('export.withContact')}
            detail={contact}
            value={withContact}
            onChange={setWithContact}
          />
        )}
      </RowGroup>
    </Column>
  );
}
