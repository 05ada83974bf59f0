import type { JobSummary } from '@community/domain/jobs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { yearsText } from './wording';

export function JobTags({
  type,
  category,
  minExperience,
}: Pick<JobSummary, 'type' | 'category' | 'minExperience'>): ReactNode {
  const { t } = useTranslation('jobs');
  return (
    <Row wrap>
      <Tag label={t(`type.${type}`)} tone="info" />
      <Tag label={t(`category.${category}`)} />
      <Tag label={yearsText(t, minExperience)} />
    </Row>
  );
}
