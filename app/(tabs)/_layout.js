import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { TAB_ICONS, TabBar } from '../../src/components/TabBar';
import { useSettings } from '../../src/hooks/useSettings';

export default function TabsLayout() {
  const { onboarded } = useSettings();
  // The redirect waits for focus, so a link to Anxious Moment works before onboarding.
  if (!onboarded) return <Redirect href="/onboarding" />;

  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {Object.keys(TAB_ICONS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
