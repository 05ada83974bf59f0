import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/theme/themes';
import { size } from '@/theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

/** Words to press. Its target is full size, and takes no more room than the line. */
export function TextAction({ label, onPress, tone = 'red' }: Action & { tone?: Tone }): ReactNode {
  return (
    <Touchable aria-label={label} feedback="choice" onPress={onPress} style={styles.target}>
      <Text variant="strong" color={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center', marginVertical: -12 },
});
