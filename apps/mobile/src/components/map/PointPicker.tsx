import type { GeoPoint } from '@community/domain/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useMyLocation } from '@/hooks/map/useMyLocation';
import { usePlaceChange } from '@/hooks/map/usePlaceChange';
import { useMe } from '@/hooks/session/useMe';
import { LocationProblem } from './LocationProblem';
import { PickOnMapButton } from './PickOnMapButton';
import { PointSummary } from './PointSummary';

interface Props {
  /** Names the group for screen readers, and titles the map. */
  label: string;
  value: GeoPoint | null;
  onChange(point: GeoPoint | null): void;
  /** For a home: the point is snapped to the privacy grid before it is given. */
  rounded?: boolean;
  /** The map's first view. By default the member's country. */
  country?: string | null;
  /** When this changes, the picker offers to clear the point. */
  city?: string | null;
}

/** An optional point, from the device's position or the map. */
export function PointPicker({ label, value, onChange, rounded = false, ...place }: Props): ReactNode {
  const { t } = useTranslation('map');
  const me = useMe();
  const country = place.country || me.country;
  const placeChange = usePlaceChange(value, country, place.city ?? '');
  const choose = (point: GeoPoint | null): void => {
    location.cancel();
    placeChange.keep();
    onChange(point);
  };
  const location = useMyLocation(rounded, choose);

  return (
    <Card>
      <Column role="group" aria-label={label} gap="md">
        <PointSummary point={value} rounded={rounded} onClear={() => choose(null)} />
        {placeChange.changed ? (
          <>
            <Text role="alert" color="warning">
              {t('placeChanged')}
            </Text>
            <Row wrap>
              <Button small grow variant="tinted" label={t('clearPoint')} onPress={() => choose(null)} />
              <Button small grow variant="secondary" label={t('keepPoint')} onPress={placeChange.keep} />
            </Row>
          </>
        ) : (
          <Row wrap>
            <Button
              small
              variant="tinted"
              icon="navigate-outline"
              label={t('useMyLocation')}
              loading={location.locating}
              onPress={location.locate}
              style={styles.action}
            />
            <PickOnMapButton
              title={label}
              start={value}
              country={country}
              rounded={rounded}
              onConfirm={choose}
              style={styles.action}
            />
          </Row>
        )}
        {location.problem && (
          <LocationProblem denied={location.problem === 'denied'}>
            {t(`problem.${location.problem}`)}
          </LocationProblem>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
