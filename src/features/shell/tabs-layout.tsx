import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { AutomaticNavigation } from './automatic-navigation';
import { TabBar, TABS } from './tab-bar';

export function TabsLayout(): ReactElement {
  return (
    <>
      <AutomaticNavigation />
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </>
  );
}
