import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import type { ChoiceProps } from './ChoiceChips';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Switches between a few views of one screen. */
export function Segments<V>({ label, options, value, onChange }: ChoiceProps<V>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-label={option.label}
            aria-selected={selected}
            feedback="choice"
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <Text variant="strong" color={selected ? 'text' : 'muted'} center>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, space, size, scheme }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.input,
    backgroundColor: scheme === 'dark' ? colors.input : colors.raised,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: size.touch, padding: 3, borderRadius: radius.input },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.input - 3,
  },
  selected: { backgroundColor: scheme === 'dark' ? tones.neutral.border : colors.card },
}));
