import { bloodGroupLabel } from '@community/domain/blood';
import { distanceKm, type GeoPoint } from '@community/domain/core';
import type { RequestSummary } from '@community/domain/requests';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { Tag } from '@/components/ui/Tag';
import { distanceText, relativeText } from '@/config/format';
import { useMe } from '@/hooks/session/useMe';
import { standingOf } from './wording';

interface Props {
  request: RequestSummary;
  /** The point that the distance is measured from. */
  origin?: GeoPoint | null;
  actions?: ReactNode;
}

/** A blood request in a list. */
export function NeedCard({ request, origin, actions }: Props): ReactNode {
  const { t } = useTranslation('requests');
  const own = useMe().id === request.ownerId;
  const standing = standingOf(request);
  const mark = request.hidden
    ? ({ label: t('card.hidden'), tone: 'warning' } as const)
    : { label: t('card.yours') };
  const away = origin && request.geo && distanceText(distanceKm(origin, request.geo));
  return (
    <ListCard
      icon="water"
      tone={request.status === 'open' ? 'red' : 'neutral'}
      title={request.place}
      subtitle={[request.city, away, relativeText(request.createdAt)].filter(Boolean).join(' · ')}
      trailing={(own || request.hidden) && <Tag {...mark} />}
      stripe={standing.tone === 'red' ? 'red' : undefined}
      figure={bloodGroupLabel(request.bloodGroup)}
      figureNote={t('units', { count: request.units })}
      footer={
        <Row wrap gap="xs">
          {request.responded ? (
            <Tag tone="success" icon="checkmark" label={t('card.offered')} />
          ) : (
            request.offerCount > 0 && (
              <Tag tone="success" label={t('card.offers', { count: request.offerCount })} />
            )
          )}
          <Pill {...standing} />
        </Row>
      }
      actions={actions}
      onPress={() => router.push(`/requests/${request.id}`)}
    />
  );
}
