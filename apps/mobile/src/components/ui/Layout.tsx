import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';
import { space } from '@/theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the free space of the row or column around it. */
  grow?: boolean;
}

/** Children one under another. */
export function Column({ gap = 'cards', grow, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[gaps[gap], grow && styles.grow, style]} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  /** Aligns children at the top instead of the middle. */
  top?: boolean;
}

/** Children side by side. */
export function Row({ gap = 'sm', wrap, spread, top, style, ...props }: RowProps): ReactNode {
  const shape = [styles.row, wrap && styles.wrap, spread && styles.spread, top && styles.top];
  return <Column {...props} gap={gap} style={[shape, style]} />;
}

export function Divider(): ReactNode {
  return <PaperDivider bold />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);
const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', maxWidth: '100%' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});
