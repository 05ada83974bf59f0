import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import { Text } from './Text';

interface Props {
  children: string;
  variant?: 'display' | 'title' | 'heading';
  center?: boolean;
}

/** A heading whose last word is red. A single word gets a red full stop instead. */
export function TwoToneTitle({ children, variant = 'title', center }: Props): ReactNode {
  const styles = useStyles();
  const cut = children.search(/\S+$/);
  const [lead, accent] = cut > 0 ? [children.slice(0, cut), children.slice(cut)] : [children, '.'];
  return (
    <Text role="heading" aria-label={children} variant={variant} center={center}>
      {lead}
      <NativeText style={styles.accent}>{accent}</NativeText>
    </Text>
  );
}

const useStyles = makeStyles(({ colors }) => ({ accent: { color: colors.red } }));
