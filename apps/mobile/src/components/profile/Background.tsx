import type { EducationEntry, WorkEntry } from '@community/domain/members';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { EntryCard } from './EntryCard';

/** A member's education and work. An empty section is left out. */
export function Background({
  education,
  work,
}: {
  education: EducationEntry[];
  work: WorkEntry[];
}): ReactNode {
  const { t } = useTranslation('profile');
  return (
    <>
      {education.length > 0 && (
        <Section title={t('education.title')}>
          {education.map((entry) => (
            <EntryCard key={entry.id} entry={entry} actions={<Classmates {...entry} />} />
          ))}
        </Section>
      )}
      {work.length > 0 && (
        <Section title={t('work.title')}>
          {work.map((entry) => (
            <EntryCard key={entry.id} entry={entry} />
          ))}
        </Section>
      )}
    </>
  );
}

function Classmates({ institute, batchYear }: EducationEntry): ReactNode {
  const { t } = useTranslation('profile');
  const label = t(batchYear ? 'classmates' : 'alumni');
  const params = { type: 'people', institute, ...(batchYear && { batchYear: String(batchYear) }) };
  return (
    <Button
      small
      grow
      variant="secondary"
      icon="people-outline"
      label={label}
      accessibilityLabel={`${label}: ${institute}`}
      onPress={() => router.dismissTo({ pathname: '/', params })}
    />
  );
}
