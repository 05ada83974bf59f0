import type { GeoPoint } from '@community/domain/core';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { MAP_BOUNDS } from '@/constants/map-tiles';
import { COUNTRY_BOUNDS, EXTRA_CREDIT } from '@/generated/map';
import { useTiles } from '@/hooks/map/useTiles';
import { useTheme } from '@/theme/useTheme';
import MapCanvas from './canvas/MapCanvas';
import { mapPalette } from './canvas/palette';

const WEB_VIEW = { scrollEnabled: false, bounces: false, overScrollMode: 'never' } as const;

export interface MapModalProps {
  title: string;
  start: GeoPoint | null;
  /** Shown when there is no point yet. */
  country: string | null;
  rounded: boolean;
  onConfirm(point: GeoPoint): void;
  onClose(): void;
}

/** The full-screen map. Nothing leaves it until the member has placed the pin and confirmed. */
export function MapModal({ title, start, country, rounded, onConfirm, onClose }: MapModalProps): ReactNode {
  const { t } = useTranslation('map');
  const theme = useTheme();
  const palette = useMemo(() => mapPalette(theme), [theme]);
  const tiles = useTiles();
  const [point, setPoint] = useState(start);
  const hint = point ? (rounded ? 'hint.rounded' : 'hint.exact') : 'hint.empty';

  const footer = (
    <>
      {tiles.failed ? (
        <Row role="alert">
          <Text color="red" style={styles.fill}>
            {t('mapFailed')}
          </Text>
          <Button small variant="secondary" label={t('reload')} onPress={tiles.retry} />
        </Row>
      ) : (
        <Text aria-live="polite" color="muted" style={styles.hint}>
          {t(hint)}
        </Text>
      )}
      <Button
        icon="checkmark"
        label={t(rounded ? 'useArea' : 'usePoint')}
        disabled={!point}
        onPress={() => point && onConfirm(point)}
      />
      <Text variant="meta" color="faint" center>
        {[t('credit'), EXTRA_CREDIT].filter(Boolean).join(' · ')}
      </Text>
    </>
  );

  return (
    <Overlay label={title} onClose={onClose}>
      <Screen title={title} onBack={onClose} scroll={false} footer={footer}>
        <View style={styles.fill}>
          <MapCanvas
            start={start}
            bounds={COUNTRY_BOUNDS[country ?? ''] ?? MAP_BOUNDS}
            rounded={rounded}
            palette={palette}
            labels={t('controls', { returnObjects: true })}
            attempt={tiles.attempt}
            readTile={tiles.readTile}
            onPick={setPoint}
            dom={WEB_VIEW}
          />
        </View>
      </Screen>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Room for two lines, so that the map does not jump under the finger when the hint changes.
  hint: { minHeight: 40 },
});
