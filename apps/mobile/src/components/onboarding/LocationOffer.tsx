import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LocationProblem } from '@/components/map/LocationProblem';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useLocationAccess } from '@/hooks/session/useLocationAccess';

/** Says why the app would like the location before the system asks, and puts it in the form's `geo`. */
export function LocationOffer(): ReactNode {
  const { t } = useTranslation('session', { keyPrefix: 'onboarding' });
  const { value, onChange } = useController({ name: 'geo' }).field;
  const { status, locate } = useLocationAccess();
  const [search, setSearch] = useState<'idle' | 'running' | 'failed'>('idle');

  async function find(): Promise<void> {
    setSearch('running');
    const point = await locate();
    onChange(point);
    setSearch(point ? 'idle' : 'failed');
  }

  return (
    <Card>
      <Row top gap="md">
        <IconTile icon={value ? 'checkmark' : 'navigate-outline'} tone={value ? 'success' : 'info'} />
        <Column grow gap="xs">
          <Text variant="cardTitle">{t('locationTitle')}</Text>
          <Text aria-live="polite" variant="meta" color="muted">
            {t(value ? 'locationSet' : 'locationBody')}
          </Text>
        </Column>
      </Row>
      {search === 'failed' && (
        <LocationProblem denied={status !== 'granted'}>
          {t(status === 'granted' ? 'locationMissing' : 'locationDenied')}
        </LocationProblem>
      )}
      <Button
        small
        variant="secondary"
        label={t(value ? 'removeLocation' : 'useLocation')}
        loading={search === 'running'}
        onPress={value ? () => onChange(null) : find}
      />
    </Card>
  );
}
