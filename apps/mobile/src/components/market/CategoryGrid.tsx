import type { ProductCategory } from '@community/domain/listings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { makeStyles } from '@/theme/makeStyles';
import { categoryOptions } from './wording';

interface Props {
  value: ProductCategory | undefined;
  onChange: (category: ProductCategory | undefined) => void;
}

/** Pressing the chosen category again shows them all. */
export function CategoryGrid({ value: chosen, onChange }: Props): ReactNode {
  const { t } = useTranslation('market');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('form.category')} style={styles.grid}>
      {categoryOptions(t).map(({ value, label, icon }) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={label}
          aria-checked={value === chosen}
          feedback="choice"
          onPress={() => onChange(value === chosen ? undefined : value)}
          style={styles.cell}
        >
          <IconTile icon={icon} tone={value === chosen ? 'red' : 'neutral'} />
          <Text center variant="meta" color={value === chosen ? 'red' : 'muted'}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    // Four to a row, and fewer where large text needs the room.
    minWidth: '25%',
    flexGrow: 1,
    paddingHorizontal: 2,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
  },
}));
