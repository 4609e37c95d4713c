import { Tabs } from 'expo-router/js-tabs';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { TabBarCoverContext } from '../../../shared/hooks/useContentStyle';
import { TAB_BAR_HEIGHT, TabBar, useTabBarLift } from './TabBar';

// Off by default on the web, where the keyboard could then reach the tabs that are out of sight.
if (Platform.OS === 'web') enableScreens();

export function TabsLayout() {
  return (
    <TabBarCoverContext value={useTabBarLift() + TAB_BAR_HEIGHT}>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      />
    </TabBarCoverContext>
  );
}
