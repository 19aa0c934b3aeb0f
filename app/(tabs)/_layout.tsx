import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/shell/TabBar';
import { useSetting } from '@/hooks/useSettings';

export default function TabsLayout() {
  const isOnboarded = useSetting('onboarded');
  if (!isOnboarded) return <Redirect href="/onboarding" />;
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    />
  );
}
