import type { ReviewCase, TargetType, Verdict } from '@community/domain/trust';
import type { IconName } from '@/components/ui/Icon';
import { i18n } from '@/config/i18n';

export const TARGET_ICONS: Record<TargetType, IconName> = {
  user: 'person-outline',
  request: 'water-outline',
  job: 'briefcase-outline',
  event: 'calendar-outline',
  listing: 'pricetag-outline',
};

/** An item that was never hidden is kept, not restored. */
export function verdictLabel({ hidden }: ReviewCase, verdict: Verdict): string {
  return i18n.t(
    verdict === 'restore' && !hidden ? 'trust:moderation.keep' : `trust:moderation.verdicts.${verdict}`,
  );
}
