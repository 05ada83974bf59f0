import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { makeStyles } from '@/theme/makeStyles';

function Placeholder(): ReactNode {
  const { t } = useTranslation('search');
  return (
    <View testID="ad-slot" style={useStyles().banner}>
      <Text variant="label" color="faint">
        {t('ad')}
      </Text>
    </View>
  );
}

/** The banner between result cards. It takes no props, so no member, blood or search data can reach it. */
export const AdSlot: ComponentType = Placeholder;

const useStyles = makeStyles(({ colors, radius }) => ({
  banner: {
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
}));
