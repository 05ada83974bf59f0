import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportActions } from '@/components/resume/ExportActions';
import { ImportPreview } from '@/components/resume/ImportPreview';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Note } from '@/components/ui/Note';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { CardSkeletons } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { WideButton } from '@/components/ui/WideButton';
import { useMyResume } from '@/hooks/resume/useMyResume';
import { useResumeImport } from '@/hooks/resume/useResumeImport';

export default function ResumeScreen(): ReactNode {
  const { t } = useTranslation('resume');
  const { choose, reading, problem, preview, confirm, saving, cancel } = useResumeImport();
  const resume = useMyResume();

  if (preview) {
    const footer = (
      <Row gap="cards">
        <Button variant="secondary" label={t('preview.cancel')} onPress={cancel} disabled={saving} />
        <Button
          grow
          label={t('preview.confirm')}
          onPress={confirm}
          loading={saving}
          disabled={preview.report.added.length === 0}
        />
      </Row>
    );
    return (
      <Screen key="preview" title={t('preview.title')} back="/seeker" footer={footer}>
        <ImportPreview {...preview} />
      </Screen>
    );
  }

  return (
    <Screen title={t('title')} back="/seeker">
      <Section title={t('export.title')}>
        <QueryState query={resume} skeleton={<CardSkeletons count={2} />}>
          {(data) =>
            data ? <ExportActions resume={data} /> : <Note tone="info">{t('export.noProfile')}</Note>
          }
        </QueryState>
      </Section>
      <Section title={t('import.title')}>
        <WideButton
          variant="secondary"
          icon="cloud-upload-outline"
          label={t('import.choose')}
          detail={t('import.chooseDetail')}
          loading={reading}
          onPress={() => void choose()}
        />
        {problem && (
          <Note alert tone="red">
            {problem}
          </Note>
        )}
        <Text variant="meta" color="muted">
          {t('import.promise')}
        </Text>
      </Section>
    </Screen>
  );
}
