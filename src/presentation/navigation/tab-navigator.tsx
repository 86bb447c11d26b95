import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Icon, type IconName } from '../components/media/icon';
import { AppText } from '../components/text/app-text';
import { CookbooksScreen } from '../screens/cookbooks/cookbooks-screen';
import { LibraryScreen } from '../screens/library/library-screen';
import { MealPlanScreen } from '../screens/meal-plan/meal-plan-screen';
import { SettingsScreen } from '../screens/settings/settings-screen';
import { tabLabels } from '../strings/navigation';
import { BAR_LABEL_MAX_FONT_SCALE } from '../theme/typography';
import type { TabParamList } from './routes';
import { useTabBarStyle } from './use-tab-bar-style';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  Library: 'restaurant',
  Cookbooks: 'book',
  MealPlan: 'calendar',
  Settings: 'settings',
} as const satisfies Record<keyof TabParamList, IconName>;

export function TabNavigator(): ReactNode {
  const tabBarStyle = useTabBarStyle();
  return (
    <Tab.Navigator
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: tabLabels[name],
        tabBarAccessibilityLabel: tabLabels[name],
        tabBarLabelPosition: 'below-icon',
        tabBarStyle,
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            size={25}
            color={focused ? 'primary' : 'textSecondary'}
          />
        ),
        tabBarLabel: ({ focused }) => (
          <AppText
            variant={focused ? 'smallStrong' : 'small'}
            color={focused ? 'primary' : 'textSecondary'}
            maxFontSizeMultiplier={BAR_LABEL_MAX_FONT_SCALE}
            numberOfLines={1}
          >
            {tabLabels[name]}
          </AppText>
        ),
      })}
    >
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Cookbooks" component={CookbooksScreen} />
      <Tab.Screen name="MealPlan" component={MealPlanScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
