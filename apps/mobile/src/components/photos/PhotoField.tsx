import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldShell } from '@/components/form/FieldShell';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Note } from '@/components/ui/Note';
import { Spinner } from '@/components/ui/Spinner';
import { type FieldProps, useField } from '@/hooks/form/useField';
import { usePhotoUploads } from '@/hooks/photos/usePhotoUploads';
import { makeStyles } from '@/theme/makeStyles';
import { Photo } from './Photo';

const TILE_SIZE = 104;

/** One photo's URL or null; with `max`, a list of URLs. Photos are uploaded as they are picked. */
export function PhotoField<In extends FieldValues, Out>({
  control,
  name,
  max,
  ...shell
}: FieldProps<In, Out> & { max?: number }): ReactNode {
  const { t } = useTranslation('photos');
  const { value, onChange, error } = useField<string | string[], In, Out>({ control, name });
  const photos = [value || []].flat();
  const uploads = usePhotoUploads(photos, (next) => onChange(max ? next : (next[0] ?? null)), max ?? 1);
  const addOne = photos.length > 0 ? t('change') : t('addOne');

  return (
    <FieldShell {...shell} error={error}>
      {photos.length > 0 && (
        <Row wrap>
          {photos.map((photo, index) => (
            <Tile
              key={photo}
              photo={photo}
              number={index + 1}
              sending={uploads.sending.includes(photo)}
              failed={uploads.failed.includes(photo)}
              onRemove={() => uploads.remove(photo)}
            />
          ))}
        </Row>
      )}
      {!!uploads.notice && (
        <Note alert tone="warning">
          {uploads.notice}
        </Note>
      )}
      {uploads.failed.length > 0 && (
        <Note alert tone="red" action={{ label: t('retry'), onPress: uploads.retry }}>
          {t('failed', { count: uploads.failed.length })}
        </Note>
      )}
      {(!max || photos.length < max) && (
        <Button
          variant="secondary"
          icon="image-outline"
          label={max ? t('addMany') : addOne}
          loading={uploads.preparing}
          onPress={uploads.add}
        />
      )}
    </FieldShell>
  );
}

interface TileProps {
  photo: string;
  number: number;
  sending: boolean;
  failed: boolean;
  onRemove: () => void;
}

function Tile({ photo, number, sending, failed, onRemove }: TileProps): ReactNode {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  return (
    <View>
      <Photo thumbnail url={photo} size={TILE_SIZE} label={t('numbered', { number })} />
      {(sending || failed) && (
        <View role="img" aria-label={t(sending ? 'sending' : 'notSent')} style={styles.state}>
          {sending ? <Spinner color="text" /> : <Icon name="alert-circle" size={20} color="red" />}
        </View>
      )}
      <View style={styles.remove}>
        <IconButton icon="close" label={t('remove', { number })} onPress={onRemove} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  remove: { position: 'absolute', top: 0, end: 0 },
  state: {
    position: 'absolute',
    bottom: space.xs,
    start: space.xs,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));
