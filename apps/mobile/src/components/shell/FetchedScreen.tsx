import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { LoadFailed } from '@/components/ui/States';
import { useCode } from '@/hooks/ui/useCode';

type Route = { default: ComponentType };

/** A screen whose code is on its way. `lazy` would also hold a screen that has arrived back for 300 ms. */
export function FetchedScreen({ load, known }: { load: () => Promise<Route>; known?: Route }): ReactNode {
  const { code, failed, retry } = useCode(load, known);
  if (code) return <code.default />;
  if (failed) {
    return (
      <Screen>
        <LoadFailed error={null} onRetry={retry} />
      </Screen>
    );
  }
  return (
    <View style={styles.middle}>
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create({ middle: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
