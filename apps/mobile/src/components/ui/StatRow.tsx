import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { numberText } from '@/config/format';
import type { Tone } from '@/theme/themes';
import { space } from '@/theme/tokens';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** With large text, the cards take more rows sooner than break a word. */
const NARROWEST = 84;

interface Stat {
  icon: IconName;
  value: string | number;
  label: string;
  tone?: Tone;
}

/** Equal cards, each with a tile, a coloured figure and a label. */
export function StatRow({ stats }: { stats: readonly Stat[] }): ReactNode {
  const room = { flexBasis: NARROWEST * useWindowDimensions().fontScale };
  return (
    <View style={styles.row}>
      {stats.map(({ icon, value, label, tone = 'red' }) => {
        const figure = typeof value === 'number' ? numberText(value) : value;
        return (
          <Card key={label} style={[styles.card, room]}>
            <IconTile icon={icon} tone={tone} size="small" />
            <View accessible>
              <Text variant={figure.length > 4 ? 'subheading' : 'title'} color={tone}>
                {figure}
              </Text>
              <Text variant="meta" color="muted">
                {label}
              </Text>
            </View>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.cards },
  card: { flexGrow: 1, gap: space.sm, padding: space.md },
});
