import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

export function SmallPrint(): ReactNode {
  const { t } = useTranslation('session');
  return (
    <View>
      <Text variant="meta" color="muted" center>
        {t('welcome.noMedicalService')}
      </Text>
      <Row wrap style={styles.links}>
        <Button
          small
          variant="ghost"
          label={t('welcome.terms')}
          onPress={() => router.push('/legal/terms')}
        />
        <Button
          small
          variant="ghost"
          label={t('welcome.privacy')}
          onPress={() => router.push('/legal/privacy')}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
