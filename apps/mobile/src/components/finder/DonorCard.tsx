import { bloodGroupLabel, type BloodGroup } from '@community/domain/blood';
import { distanceKm, type GeoPoint } from '@community/domain/core';
import type { ListedDonor } from '@community/domain/donors';
import type { Tie } from '@community/domain/finder';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { callHoursText, freshnessText, languagesText } from '@/components/donor/wording';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { distanceText } from '@/config/format';
import { useMe } from '@/hooks/session/useMe';
import { DonorActions } from './DonorActions';

const TIE_ICONS = {
  batch: 'people-outline',
  institute: 'school-outline',
  workplace: 'briefcase-outline',
} as const;

interface Props {
  donor: ListedDonor & { inCommon?: Tie[] };
  /** The point that distances are measured from. */
  origin?: GeoPoint | null;
  /** Labels her as an exact or a compatible match. */
  patient?: BloodGroup | null;
  /** The searcher's filters that she met, in words. */
  matched?: string[];
  /** One more button, such as "Ask". */
  action?: ReactNode;
  /** As others will see it, with nothing to press. */
  preview?: boolean;
}

export function DonorCard({ action, preview, ...shown }: Props): ReactNode {
  const { donor } = shown;
  const own = useMe().id === donor.id;
  const place = [donor.area, donor.city].filter(Boolean).join(', ');
  return (
    <ListCard
      title={donor.displayName}
      subtitle={[donor.profession, place].filter(Boolean).join(' · ')}
      leading={<Avatar name={donor.displayName} photoUrl={donor.photoUrl} />}
      trailing={
        <Text variant="title" color="red">
          {bloodGroupLabel(donor.bloodGroup)}
        </Text>
      }
      onPress={preview ? undefined : () => router.push(`/users/${donor.id}`)}
      actions={!preview && !own && <DonorActions key={donor.id} donor={donor} action={action} />}
    >
      <Reasons {...shown} own={own && !preview} />
      <SharedDetails donor={donor} preview={preview} />
    </ListCard>
  );
}

/** Why she is in the list. */
function Reasons({ donor, origin, patient, matched = [], own }: Props & { own: boolean }): ReactNode {
  const { t } = useTranslation('finder');
  const exact = patient === donor.bloodGroup;
  const where = origin && (donor.geo ? distanceText(distanceKm(origin, donor.geo)) : t('card.inCity', donor));
  return (
    <Row wrap gap="xs">
      {own && <Tag label={t('card.you')} icon="person-outline" />}
      <Pill
        tone={donor.ready ? 'success' : 'warning'}
        label={t(donor.ready ? 'card.ready' : 'card.notReady')}
      />
      {patient && (
        <Tag tone={exact ? 'red' : 'neutral'} label={t(exact ? 'card.exact' : 'card.compatible')} />
      )}
      {!!where && <Tag icon="location-outline" label={where} />}
      {donor.inCommon?.map(({ kind, name }) => (
        <Tag key={name} tone="info" icon={TIE_ICONS[kind]} label={t(`tie.${kind}`, { name })} />
      ))}
      {matched.map((label) => (
        <Tag key={label} icon="checkmark" label={label} />
      ))}
    </Row>
  );
}

function SharedDetails({ donor, preview }: Props): ReactNode {
  const { t } = useTranslation('finder');
  const facts = [
    freshnessText(donor.monthsSinceConfirmed),
    donor.languages.length > 0 && t('card.speaks', { languages: languagesText(donor.languages) }),
    donor.callHours && t('card.callHours', { hours: callHoursText(donor.callHours) }),
    preview && t(donor.hasPhone ? 'card.phoneOnTap' : 'card.phoneHidden'),
  ];
  return (
    <Column gap="xs">
      {!!donor.note && <Text>{donor.note}</Text>}
      <Text variant="meta" color="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Column>
  );
}
