import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import type { Tone } from '@/theme/themes';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Divider } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** A second line. */
  detail?: string;
}

/** A card of rows with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={useStyles().group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

interface LeadProps extends RowProps {
  /** Under the label, and larger than it. */
  value?: string;
  /** Beside the label, or under it where there is no room. */
  aside?: string;
}

function Lead({ label, icon, tone = 'neutral', detail, value, aside }: LeadProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} size="small" />}
      <View style={styles.pair}>
        <View style={styles.words}>
          <Text variant={value ? 'meta' : 'cardTitle'} color={value ? 'muted' : 'text'}>
            {label}
          </Text>
          {!!value && (
            <Text variant="cardTitle" selectable>
              {value}
            </Text>
          )}
          {!!detail && (
            <Text variant="meta" color="muted">
              {detail}
            </Text>
          )}
        </View>
        {!!aside && (
          <Text color="muted" numberOfLines={2} style={styles.aside}>
            {aside}
          </Text>
        )}
      </View>
    </>
  );
}

export function LinkRow({
  value,
  onPress,
  ...lead
}: RowProps & { value?: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={[lead.label, value, lead.detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Lead {...lead} aside={value} />
      <Icon name="chevron-forward" size={16} color="faint" />
    </Touchable>
  );
}

/** A labelled value. `trailing` may hold a pill or a button. */
export function ValueRow({
  trailing,
  ...lead
}: RowProps & { value?: string; trailing?: ReactNode }): ReactNode {
  return (
    <View style={useStyles().row}>
      <Lead {...lead} />
      {trailing}
    </View>
  );
}

interface SwitchProps extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that its target is large and it has one name. */
export function SwitchRow({ value, onChange, disabled, ...lead }: SwitchProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={lead.label}
      accessibilityHint={lead.detail}
      aria-checked={value}
      disabled={disabled}
      feedback="choice"
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Lead {...lead} />
      <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  group: {
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.card,
    paddingVertical: space.md,
    borderRadius: radius.button,
  },
  pair: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  words: { flexGrow: 1, flexBasis: '60%', gap: 1 },
  aside: { flexShrink: 1 },
  track: { width: 46, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.red },
  disabled: { opacity: 0.5 },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.onRed },
}));
