import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type ViewProps } from 'react-native';
import { makeStyles, useTints } from '@/theme/makeStyles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<V> {
  value: V;
  label: string;
  icon?: IconName;
}

interface ChipProps {
  label: string;
  icon?: IconName;
  selected?: boolean;
  onPress?: () => void;
  /** Adds a cross. Without `onPress`, the whole chip removes. */
  onRemove?: () => void;
  /** A checkbox when `selected` is given, and otherwise a button. */
  role?: 'button' | 'checkbox' | 'radio';
}

export function Chip({ label, icon, selected, onPress, onRemove, ...props }: ChipProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const tints = useTints();
  const role = props.role ?? (selected === undefined || !onPress ? 'button' : 'checkbox');
  const active = selected ?? !!onRemove;
  const ink = active ? 'red' : 'muted';
  const removeLabel = t('removeItem', { name: label });
  const press = onPress ?? onRemove;
  const face = (
    <View style={[styles.chip, active && tints.red, active && styles.active, onRemove && styles.removable]}>
      {icon && <Icon name={icon} size={15} color={ink} />}
      <Text variant="strong" color={ink} style={styles.label}>
        {label}
      </Text>
      {onRemove && <Icon name="close" size={15} color={ink} />}
    </View>
  );
  if (!press) return <View style={styles.target}>{face}</View>;
  return (
    <View style={styles.fit}>
      <Touchable
        role={role}
        aria-label={onPress ? label : removeLabel}
        aria-checked={role === 'button' ? undefined : !!selected}
        feedback="choice"
        onPress={press}
        style={styles.target}
      >
        {face}
      </Touchable>
      {onPress && onRemove && <Touchable aria-label={removeLabel} onPress={onRemove} style={styles.cross} />}
    </View>
  );
}

/** Chips that wrap, or with `scroll` run on one line to the screen's edges. */
export function ChipRow({ scroll, ...props }: ViewProps & { scroll?: boolean }): ReactNode {
  const styles = useStyles();
  if (!scroll) return <View {...props} style={[styles.row, styles.wrap]} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
    >
      <View {...props} style={[styles.row, styles.inset]} />
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, radius, space, size }) => ({
  fit: { maxWidth: '100%' },
  target: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.input,
  },
  chip: {
    minHeight: 36,
    minWidth: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.card,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  active: { borderColor: colors.red },
  removable: { paddingEnd: space.cards },
  label: { flexShrink: 1 },
  cross: { position: 'absolute', top: 0, bottom: 0, end: -space.sm, width: size.touch },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  inset: { paddingHorizontal: space.gutter },
}));
