import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useFills } from '@/theme/makeStyles';
import type { Tone } from '@/theme/themes';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Divider, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Takes the icon tile's place: an avatar or a photo. */
  leading?: ReactNode;
  tone?: Tone;
  /** Usually a status pill. */
  trailing?: ReactNode;
  /** The colour of a thin status stripe along the top. */
  stripe?: Tone;
  /** The key figure, large and red, under a divider. */
  figure?: string;
  figureNote?: string;
  /** More for the row under the divider. */
  footer?: ReactNode;
  /** Buttons. They sit outside the pressable part, since controls must not nest. */
  actions?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
}

export function ListCard({ stripe, actions, onPress, children, ...props }: Props): ReactNode {
  const styles = useStyles();
  const fills = useFills();
  const body = (
    <>
      <Head {...props} />
      {children}
      {!!(props.figure || props.footer) && <Foot {...props} onPress={onPress} />}
    </>
  );
  return (
    <View style={styles.card}>
      {stripe && <View style={[styles.stripe, fills[stripe]]} />}
      {onPress ? (
        <Touchable onPress={onPress} style={styles.body}>
          {body}
        </Touchable>
      ) : (
        <View style={styles.body}>{body}</View>
      )}
      {!!actions && (
        <Row wrap style={styles.actions}>
          {actions}
        </Row>
      )}
    </View>
  );
}

function Head({ title, subtitle, icon, leading, tone, trailing }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="md">
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Row grow wrap>
        <View style={styles.words}>
          <Text variant="cardTitle" numberOfLines={3}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="meta" color="muted" numberOfLines={3}>
              {subtitle}
            </Text>
          )}
        </View>
        {!!trailing && <View style={styles.trailing}>{trailing}</View>}
      </Row>
    </Row>
  );
}

function Foot({ figure, figureNote, footer, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Column>
      <Divider />
      <Row>
        <Row grow wrap spread>
          {!!figure && (
            <Row wrap style={styles.figure}>
              <Text variant={figure.length > 6 ? 'subheading' : 'title'} color="red">
                {figure}
              </Text>
              {!!figureNote && <Text color="muted">{figureNote}</Text>}
            </Row>
          )}
          {footer}
        </Row>
        {onPress && <Icon name="chevron-forward" size={16} color="faint" />}
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  stripe: { height: 3 },
  body: { gap: space.md, padding: space.card, borderRadius: radius.card, outlineOffset: -2 },
  // What trails goes under the words when it would leave them less than this.
  words: { flexGrow: 1, flexBasis: '60%', gap: 1 },
  trailing: { maxWidth: '100%' },
  figure: { flexShrink: 1, alignItems: 'baseline', rowGap: 0 },
  actions: { paddingHorizontal: space.card, paddingBottom: space.card },
}));
