import { photoIdOf } from '@community/domain/media';
import { Image } from 'expo-image';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { serverUrl } from '@/config/server';
import { makeStyles, useTints } from '@/theme/makeStyles';

export const PHOTO_ASPECT = 4 / 3;

interface Props {
  url: string | null | undefined;
  /** Without one, the photo is decoration. */
  label?: string;
  thumbnail?: boolean;
  /** Shown until the photo has loaded, and when there is none. */
  icon?: IconName;
  /** The shape of a photo that fills the width. */
  aspectRatio?: number;
  /** The side of a square one. */
  size?: number;
  /** Shows all of the photo instead of filling the frame. */
  whole?: boolean;
}

export function Photo({
  url,
  label,
  thumbnail,
  icon,
  aspectRatio = PHOTO_ASPECT,
  size,
  whole,
}: Props): ReactNode {
  const shape = useMemo(
    () => (size ? { width: size, height: size } : { width: '100%' as const, aspectRatio }),
    [size, aspectRatio],
  );
  return (
    <View aria-hidden={!url || !label} style={[useStyles().frame, useTints().neutral, shape]}>
      {!(whole && url) && <Icon name={icon ?? 'image-outline'} size={size ? 24 : 40} color="faint" />}
      {!!url && (
        <Image
          accessibilityLabel={label ?? ''}
          source={serverUrl(thumbnail && photoIdOf(url) ? `${url}?size=small` : url)}
          recyclingKey={url}
          contentFit={whole ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radius.tile },
}));
