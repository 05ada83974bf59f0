import type { TargetType } from '@community/domain/trust';
import type { IconName } from '@/components/ui/Icon';

export const TARGET_ICONS: Record<TargetType, IconName> = {
  user: 'person-outline',
  request: 'water-outline',
  job: 'briefcase-outline',
  event: 'calendar-outline',
  listing: 'pricetag-outline',
};
