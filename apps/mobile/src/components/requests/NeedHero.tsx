import { bloodGroupLabel } from '@community/domain/blood';
import type { RequestDetail } from '@community/domain/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { relativeText } from '@/config/format';
import { standingOf } from './wording';

/** What is needed, where and by when, and how far the offers cover it. */
export function NeedHero({ need }: { need: RequestDetail }): ReactNode {
  const { t } = useTranslation('requests');
  const standing = standingOf(need);
  const open = need.status === 'open';
  const cover = t('detail.cover', { count: need.offerCount, units: t('units', { count: need.units }) });
  return (
    <HeroCard tone={open ? 'red' : standing.tone}>
      <Row spread wrap>
        <Row gap="md">
          <Text variant="figure" color={open ? 'red' : 'muted'}>
            {bloodGroupLabel(need.bloodGroup)}
          </Text>
          <Text variant="subheading">{t('units', { count: need.units })}</Text>
        </Row>
        <Pill {...standing} />
      </Row>
      <Column gap="xs">
        <Text role="heading" variant="heading" selectable>
          {need.place}
        </Text>
        <Text color="muted">{`${need.city} · ${relativeText(need.createdAt)}`}</Text>
      </Column>
      {!!need.notes && <Text selectable>{need.notes}</Text>}
      {open && (
        <Column gap="sm" aria-live="polite">
          <ProgressBar tone="success" value={Math.min(1, need.offerCount / need.units)} label={cover} />
          <Text variant="strong">{cover}</Text>
        </Column>
      )}
    </HeroCard>
  );
}
