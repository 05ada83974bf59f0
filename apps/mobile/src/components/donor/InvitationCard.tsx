import type { Invitation } from '@community/domain/donors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { HeroCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/theme/tokens';

const LARGEST = 320;

/** The code is black on white in both themes, since not every scanner reads an inverted one. */
export function InvitationCard({ invitation, url }: { invitation: Invitation; url: string }): ReactNode {
  const { t } = useTranslation('donor');
  // As large as fits, since a name in another script makes a dense code.
  const size = Math.min(LARGEST, useWindowDimensions().width - 4 * space.gutter);
  return (
    <HeroCard style={styles.card}>
      <Text variant="subheading" center>
        {t('invite.scan')}
      </Text>
      <View accessible role="img" aria-label={t('invite.qr')} style={styles.code}>
        <QRCode value={url} size={size} quietZone={size / 10} ecl="L" />
      </View>
      <Text color="muted" center>
        {[invitation.institute, invitation.city].filter(Boolean).join(' · ')}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  code: { borderRadius: radius.button, overflow: 'hidden' },
});
