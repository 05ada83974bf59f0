import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

/** The terms or the privacy notice: headed paragraphs, then the way to the operator. */
export function LegalPage({ name }: { name: 'terms' | 'privacy' }): ReactNode {
  const { t } = useTranslation('trust');
  const clauses: { heading: string; text: string }[] = Object.values(t(name, { returnObjects: true }));
  return (
    <Screen title={t(`legal.${name}`)}>
      {clauses.map(({ heading, text }) => (
        <Column key={heading} gap="xs">
          <Text role="heading" variant="subheading">
            {heading}
          </Text>
          <Text variant="large" color="muted" selectable>
            {text}
          </Text>
        </Column>
      ))}
      <Button
        variant="secondary"
        icon="help-buoy-outline"
        label={t('legal.contact')}
        onPress={() => router.push('/legal/support')}
      />
    </Screen>
  );
}
