import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

import { Logo } from './Logo';

/** A whole screen with the logo and one line, for the moments before the app can be shown. */
export function Waiting({ message, children }: { message: string; children: ReactNode }): ReactNode {
  return (
    <Screen header={null}>
      <Column grow gap="fields" style={styles.middle}>
        <Logo size={64} />
        <Text role="status" variant="large" color="muted" center>
          {message}
        </Text>
        {children}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ middle: { alignItems: 'center', justifyContent: 'center' } });
