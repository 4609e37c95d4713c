import { Tabs } from 'expo-router/js-tabs';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { TabBarCoverContext } from '../../../shared/hooks/useContentStyle';
import { renderScreenLayout } from './FocusedStoreProvider';
import { TAB_BAR_HEIGHT, TabBar, useTabBarLift } from './TabBar';

// Off by default on the web, where the keyboard could then reach the tabs that are out of sight.
if (Platform.OS === 'web') enableScreens();

// The bar floats at the bottom either way. On the web, `top` renders it before the screens, so the
// keyboard reaches it without tabbing through a whole list.
const tabBarPosition = Platform.select({ web: 'top', default: 'bottom' });

export function TabsLayout() {
  return (
    <TabBarCoverContext value={useTabBarLift() + TAB_BAR_HEIGHT}>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false, tabBarPosition }}
        screenLayout={renderScreenLayout}
        tabBar={(props) => <TabBar {...props} />}
      />
    </TabBarCoverContext>
  );
}
