import { type ReactNode, use } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type Haptic, haptic } from '@/platform/haptics';
import { spaceBarProps } from '@/platform/page';
import { Locked } from './Locked';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  feedback?: Haptic;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a pressed look, a haptic and the keyboard. A busy one keeps the focus. */
export function Touchable({ onPress, feedback, role = 'button', style, ...props }: Props): ReactNode {
  const disabled = use(Locked) || props.disabled;
  const press = (): void => {
    if (disabled || props['aria-busy']) return;
    if (feedback) haptic(feedback);
    onPress();
  };
  return (
    <Pressable
      role={role}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...(role !== 'button' && role !== 'link' && spaceBarProps(press))}
      {...props}
      disabled={disabled}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
