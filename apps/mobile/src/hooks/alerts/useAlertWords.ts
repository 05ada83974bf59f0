import type { AlertKind, InboxAlert } from '@community/domain/alerts';
import { bloodGroupLabel } from '@community/domain/blood';
import { useTranslation } from 'react-i18next';

type WordingKey<Kind = AlertKind> = Kind extends `${infer Topic}:${infer News}` ? `${Topic}.${News}` : never;

const ENDINGS = ['fulfilled', 'cancelled', 'expired'] as const;

/** An alert's headline, and a second line made of the details that it came with. */
export function useAlertWords({ kind, details, actorName }: InboxAlert): { title: string; detail: string } {
  const { t } = useTranslation('alerts');
  const group = details.bloodGroup ? bloodGroupLabel(details.bloodGroup) : '';
  const ending = kind === 'request:closed' && ENDINGS.find((status) => status === details.status);
  const title: string = t(ending ? `request.${ending}` : (kind.replace(':', '.') as WordingKey), {
    replace: { group, name: actorName ?? t('someone'), target: t(`target.${details.targetType ?? 'user'}`) },
  });
  const facts = [
    details.title,
    kind !== 'request:new' && group,
    details.units && t('units', { count: details.units }),
    details.place,
    details.city,
  ];
  return { title: title.trim(), detail: facts.filter(Boolean).join(' · ') };
}
