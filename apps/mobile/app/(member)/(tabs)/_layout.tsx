import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';

import { TabBar, TABS } from '@/components/shell/TabBar';
import { TabScene } from '@/platform/TabScene';

const OPTIONS = { headerShown: false };

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={OPTIONS}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
