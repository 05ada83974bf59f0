import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useBoxStyles } from './TextBox';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  text: string | undefined;
  placeholder: string;
  icon?: IconName;
  invalid?: boolean;
  /** A button in place of the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerBox({ label, text, placeholder, icon, invalid, trailing, onPress }: Props): ReactNode {
  const box = useBoxStyles();
  return (
    <View style={[box.box, invalid && box.invalid]}>
      <Touchable
        aria-label={text ? `${label}: ${text}` : label}
        feedback="choice"
        onPress={onPress}
        style={styles.button}
      >
        {icon && <Icon name={icon} color={invalid ? 'red' : 'faint'} />}
        <Text variant="large" color={text ? 'text' : 'faint'} style={styles.text}>
          {text || placeholder}
        </Text>
        {!trailing && <Icon name="chevron-down" size={16} color="faint" />}
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: size.input - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.cards,
    paddingEnd: space.cards,
  },
  text: { flex: 1 },
});
