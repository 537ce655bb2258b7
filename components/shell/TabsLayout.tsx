import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { FloatingHeight } from '@/components/ui/ScreenScroll';
import { useValue } from '@/hooks/useValue';
import { adsRemoved } from '@/services/ads/adsRemoved';

import { TabBar, tabBarHeight, TABS } from './TabBar';

export function TabsLayout(): ReactNode {
  const banner = !useValue(adsRemoved);
  return (
    <FloatingHeight value={tabBarHeight(banner)}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} banner={banner} />}>
        {TABS.map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </FloatingHeight>
  );
}
