import type { GeoPoint } from '@community/domain/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { digitsText } from '@/config/format';

interface Props {
  point: GeoPoint | null;
  rounded: boolean;
  onClear(): void;
}

/** Says whether a point is set and what is kept of it. */
export function PointSummary({ point, rounded, onClear }: Props): ReactNode {
  const { t } = useTranslation('map');
  const mode = rounded ? 'rounded' : 'exact';
  const degrees = (value: number): string => digitsText(Math.abs(value).toFixed(rounded ? 2 : 4));
  const coordinates = ({ lat, lng }: GeoPoint): string =>
    t('coordinates', {
      lat: degrees(lat),
      lng: degrees(lng),
      northSouth: t(lat < 0 ? 'compass.south' : 'compass.north'),
      eastWest: t(lng < 0 ? 'compass.west' : 'compass.east'),
    });
  return (
    <Row gap="md">
      <IconTile icon={point ? 'location' : 'location-outline'} tone={point ? 'success' : 'neutral'} />
      <Column grow gap="xs" aria-live="polite">
        <Text variant="cardTitle">{point ? t(`set.${mode}`) : t('empty.title')}</Text>
        <Text variant="meta" color="muted">
          {point ? coordinates(point) : t(`empty.${mode}`)}
        </Text>
      </Column>
      {point && <IconButton icon="close" label={t('clear')} onPress={onClear} />}
    </Row>
  );
}
