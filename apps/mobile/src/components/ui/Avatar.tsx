import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { serverUrl } from '@/config/server';
import { useTints } from '@/theme/makeStyles';
import { Text } from './Text';

const TONES = ['red', 'info', 'success', 'warning'] as const;
const LETTERS = { small: 'strong', medium: 'cardTitle', large: 'title' } as const;

interface Props {
  name: string;
  photoUrl?: string | null;
  size?: keyof typeof LETTERS;
}

function initials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /\p{L}/u.exec(word) ?? []);
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
}

/** A member's photo, over initials that show until it has loaded. */
export function Avatar({ name, photoUrl, size = 'medium' }: Props): ReactNode {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  const tone = TONES[sum % TONES.length] ?? 'red';
  return (
    <View aria-hidden style={[styles.frame, styles[size], useTints()[tone]]}>
      <Text variant={LETTERS[size]} color={tone} maxFontSizeMultiplier={1}>
        {initials(name)}
      </Text>
      {!!photoUrl && (
        <Image
          accessibilityLabel={name}
          source={serverUrl(photoUrl)}
          recyclingKey={photoUrl}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  small: { width: 40, height: 40, borderRadius: 12 },
  medium: { width: 46, height: 46, borderRadius: 14 },
  large: { width: 76, height: 76, borderRadius: 24 },
});
