import { bloodGroupLabel, type BloodGroup } from '@community/domain/blood';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';

/** "O− donor", on a profile or a member's card. */
export function DonorBadge({ group }: { group: BloodGroup }): ReactNode {
  const { t } = useTranslation('donor');
  return <Pill tone="red" icon="water" label={t('badge', { group: bloodGroupLabel(group) })} />;
}
