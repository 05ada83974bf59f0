import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, useWindowDimensions } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { makeStyles } from '@/theme/makeStyles';

import { PulsingLogo } from './PulsingLogo';

/** What the app is for, in a headline and two sentences. */
export function Pitch(): ReactNode {
  const { t } = useTranslation('session');
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  // On a short screen the two buttons need the room.
  const roomy = height / fontScale >= 720;
  return (
    <Column gap="md" style={styles.pitch}>
      {roomy && <PulsingLogo />}
      <Text variant="label" color="muted" center>
        {t('welcome.eyebrow')}
      </Text>
      <Text role="heading" variant="display" center>
        {t('welcome.headline') + '\n'}
        <NativeText style={styles.accent}>{t('welcome.accent')}</NativeText>
      </Text>
      <Text variant="large" color="muted" center style={styles.lead}>
        {t('welcome.lead')}
      </Text>
    </Column>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  pitch: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: space.md },
  accent: { color: colors.red },
  lead: { maxWidth: 340 },
}));
