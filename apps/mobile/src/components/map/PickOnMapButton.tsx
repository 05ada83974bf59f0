import type { GeoPoint } from '@community/domain/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '@/components/ui/Button';
import { toast } from '@/platform/toast';
import type { MapModalProps } from './MapModal';

type MapModule = typeof import('./MapModal');
type Props = Omit<MapModalProps, 'onClose'> & { style: StyleProp<ViewStyle> };

/** Opens the map. Its code is fetched on the tap; if that fails, the form around it stays as it is. */
export function PickOnMapButton({ onConfirm, style, ...map }: Props): ReactNode {
  const { t } = useTranslation('map');
  const [loading, setLoading] = useState(false);
  const [opened, setOpened] = useState<MapModule | null>(null);

  const open = (): void => {
    Keyboard.dismiss();
    setLoading(true);
    import('./MapModal')
      .then(setOpened, () => toast.retry(open, t('mapFailed')))
      .finally(() => setLoading(false));
  };
  const confirm = (point: GeoPoint): void => {
    setOpened(null);
    onConfirm(point);
  };

  return (
    <>
      <Button
        small
        style={style}
        variant="secondary"
        icon="map-outline"
        label={t('pickOnMap')}
        loading={loading}
        onPress={open}
      />
      {opened && <opened.MapModal {...map} onConfirm={confirm} onClose={() => setOpened(null)} />}
    </>
  );
}
