import { countryName } from '@community/domain/places';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, HeroCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { Note } from '@/components/ui/Note';
import { LinkRow, RowGroup, ValueRow } from '@/components/ui/Rows';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { dateText } from '@/config/format';
import type { KeptJob } from '@/hooks/jobs/useJobs';
import { JobStatus } from './JobStatus';
import { JobTags } from './JobTags';
import { placeText, salaryText } from './wording';

/** A whole job. Children go between its heading and its details. */
export function JobFacts({ job, children }: { job: KeptJob; children?: ReactNode }): ReactNode {
  const { t, i18n } = useTranslation('jobs');
  const salary = salaryText(t, job);
  return (
    <>
      <HeroCard tone="info">
        <Row spread>
          <IconTile icon="briefcase-outline" tone="info" />
          <JobStatus {...job} />
        </Row>
        <Column gap="xs">
          <Text variant="heading">{job.title}</Text>
          <Text color="muted">{job.company}</Text>
        </Column>
        <JobTags {...job} />
        {!!salary && (
          <Text variant="subheading" color="red">
            {salary} <Text color="muted">{t(`period.${job.salaryPeriod}`)}</Text>
          </Text>
        )}
      </HeroCard>
      {job.hidden && <Note tone="warning">{t('detail.hidden')}</Note>}
      {job.status !== 'open' && <Note tone="neutral">{t('detail.notOpen')}</Note>}
      {children}
      <RowGroup>
        <ValueRow
          icon="location-outline"
          label={t('detail.place')}
          value={placeText(t, job, countryName(job.country, i18n.language))}
        />
        <ValueRow icon="calendar-outline" label={t('form.expiresAt')} value={dateText(job.expiresAt)} />
        <LinkRow
          icon="person-outline"
          label={t('detail.postedBy')}
          detail={job.owner.displayName}
          onPress={() => router.push(`/users/${job.ownerId}`)}
        />
      </RowGroup>
      <Section title={t('detail.about')}>
        <Card>
          <Text selectable>{job.description}</Text>
        </Card>
      </Section>
    </>
  );
}
