import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HomeScreen } from '../modules/home/screens/home/home.screen';
import { Icon, type IconName } from '../shared/components';
import type { TabRoutes } from '../shared/navigation/routes';
import { TOUCH_SIZE, useColors } from '../shared/theme/theme';

const Tabs = createBottomTabNavigator<TabRoutes>();

function createIconRenderer(
  focusedIcon: IconName,
  icon: IconName,
): BottomTabNavigationOptions['tabBarIcon'] {
  return ({ focused, color }) => (
    <Icon name={focused ? focusedIcon : icon} color={color} size={26} />
  );
}

export function TabsNavigator() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.softText,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
        tabBarStyle: {
          height: TOUCH_SIZE.mainAction + insets.bottom,
          paddingTop: 3,
        },
      }}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={{
          title: t('home.title'),
          tabBarIcon: createIconRenderer('home', 'home-outline'),
        }}
      />
    </Tabs.Navigator>
  );
}
