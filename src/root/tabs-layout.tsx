import { type ReactElement, useEffect, useState } from "react";

import { Tabs } from "expo-router/js-tabs";

import { renderScreenScope } from "./screen-scope";
import { TABS, TabBar } from "./tab-bar";

/** The other tabs render in the background once the first screen has had this long to appear. */
const PRELOAD_DELAY_MS = 500;

export function TabsLayout(): ReactElement {
  const [shouldPreload, setShouldPreload] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setShouldPreload(true), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={renderScreenScope}
      screenOptions={{ headerShown: false, lazy: !shouldPreload }}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
