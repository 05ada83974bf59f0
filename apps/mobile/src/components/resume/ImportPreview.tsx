import { IMPORT_SECTIONS, type ImportReport, type ImportSection } from '@community/domain/resume';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { Note } from '@/components/ui/Note';
import { Section } from '@/components/ui/Section';
import { StatRow } from '@/components/ui/StatRow';
import { Text } from '@/components/ui/Text';
import { numberText } from '@/config/format';

const ICONS: Record<ImportSection, IconName> = {
  summary: 'reader-outline',
  titles: 'flag-outline',
  work: 'briefcase-outline',
  education: 'school-outline',
  skills: 'flash-outline',
  languages: 'language-outline',
  projects: 'construct-outline',
  certificates: 'ribbon-outline',
  links: 'link-outline',
  preferences: 'options-outline',
};

function Added({ added }: Pick<ImportReport, 'added'>): ReactNode {
  const { t } = useTranslation('resume');
  return IMPORT_SECTIONS.map((section) => {
    const labels = added.filter((item) => item.section === section).map((item) => item.label);
    if (labels.length === 0) return null;
    return (
      <Row key={section} top gap="md">
        <IconTile icon={ICONS[section]} tone="success" size="small" />
        <Column grow gap="xs">
          <Text variant="strong">{t(`section.${section}`)}</Text>
          <Text color="muted">
            {labels.join(section === 'skills' ? ', ' : '\n') || t('preview.preferences')}
          </Text>
        </Column>
      </Row>
    );
  });
}

/** Each reason once, above the places in the file that it applies to. */
function Skipped({ skipped }: Pick<ImportReport, 'skipped'>): ReactNode {
  return [...new Set(skipped.map(({ reason }) => reason))].map((reason) => (
    <Column key={reason} gap="xs">
      <Text variant="strong">{reason}</Text>
      <Text variant="meta" color="muted">
        {skipped.flatMap((item) => (item.reason === reason ? item.path : [])).join(', ')}
      </Text>
    </Column>
  ));
}

function Group({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Section title={title}>
      <Card>
        <Column gap="card">{children}</Column>
      </Card>
    </Section>
  );
}

/** What a file would add, what it would not, and who would see it. */
export function ImportPreview({ fileName, report }: { fileName: string; report: ImportReport }): ReactNode {
  const { t } = useTranslation('resume');
  const { added, alreadyThere, skipped, profile } = report;
  const visible = profile === 'visible';
  return (
    <>
      <Text color="muted">{t(added.length > 0 ? 'preview.intro' : 'preview.nothingNew', { fileName })}</Text>
      <StatRow
        stats={[
          {
            icon: 'add-circle-outline',
            tone: 'success',
            value: numberText(added.length),
            label: t('preview.new'),
          },
          {
            icon: 'checkmark-done-outline',
            tone: 'info',
            value: numberText(alreadyThere),
            label: t('preview.held'),
          },
          {
            icon: 'remove-circle-outline',
            tone: 'warning',
            value: numberText(skipped.length),
            label: t('preview.skipped'),
          },
        ]}
      />
      {added.length > 0 && (
        <>
          <Note tone={visible ? 'warning' : 'info'} icon={visible ? 'eye-outline' : 'lock-closed-outline'}>
            {t(`preview.audience.${profile}`)}
          </Note>
          <Group title={t('preview.willAdd')}>
            <Added added={added} />
          </Group>
        </>
      )}
      {skipped.length > 0 && (
        <Group title={t('preview.willSkip')}>
          <Skipped skipped={skipped} />
        </Group>
      )}
    </>
  );
}
