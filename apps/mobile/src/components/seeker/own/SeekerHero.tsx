import { completenessOf, type OwnSeeker } from '@community/domain/seekers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileHero } from '@/components/profile/ProfileHero';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/session/useMe';
import { editSection } from './sections';

/** Who she is, whether she can be found, and what would help her profile most. */
export function SeekerHero({ seeker }: { seeker: OwnSeeker }): ReactNode {
  const { t } = useTranslation('seeker');
  const me = useMe();
  const { percent, next } = completenessOf(seeker, me);
  return (
    <ProfileHero member={{ ...me, headline: seeker.titles[0] ?? me.headline }}>
      <Column gap="sm">
        <Row spread wrap>
          <Text variant="cardTitle">{t('meter.percent', { percent })}</Text>
          {seeker.visible ? (
            <Pill tone="success" label={t('visibility.on')} />
          ) : (
            <Pill tone="neutral" icon="eye-off-outline" label={t('visibility.off')} />
          )}
        </Row>
        <ProgressBar value={percent / 100} label={t('meter.label')} tone={next ? 'red' : 'success'} />
      </Column>
      {next && (
        <Button
          small
          variant="tinted"
          icon="add"
          label={t(`meter.${next}`)}
          onPress={() => editSection(next === 'titles' || next === 'summary' ? 'about' : next)}
        />
      )}
    </ProfileHero>
  );
}
