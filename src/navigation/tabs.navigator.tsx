import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { usePushRegistration } from '../modules/account/hooks/use-push-registration.hook';
import { AccountScreen } from '../modules/account/screens/account/account.screen';
import { selectUnreadTipCount } from '../modules/account/store/account.selector';
import { HomeScreen } from '../modules/home/screens/home/home.screen';
import { useOrphanedProofSubmission } from '../modules/job/hooks/use-orphaned-proof-submission.hook';
import { JobListScreen } from '../modules/job/screens/job-list/job-list.screen';
import { VehicleListScreen } from '../modules/vehicle/screens/vehicle-list/vehicle-list.screen';
import { Icon, type IconName } from '../shared/components';
import type { TabRoutes } from '../shared/navigation/routes';
import { TOUCH_SIZE, useColors } from '../shared/theme/theme';
import { usePushLinks } from './use-push-links.hook';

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
  const unreadTipCount = useSelector(selectUnreadTipCount);
  // The tabs stay mounted under every other screen for as long as the driver is signed in.
  usePushRegistration();
  usePushLinks();
  useOrphanedProofSubmission();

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
      <Tabs.Screen
        name="Jobs"
        component={JobListScreen}
        options={{
          title: t('job.title'),
          tabBarIcon: createIconRenderer('cube', 'cube-outline'),
        }}
      />
      <Tabs.Screen
        name="Vehicles"
        component={VehicleListScreen}
        options={{
          title: t('vehicle.title'),
          tabBarIcon: createIconRenderer('bus', 'bus-outline'),
        }}
      />
      <Tabs.Screen
        name="Account"
        component={AccountScreen}
        options={{
          title: t('account.title'),
          tabBarIcon: createIconRenderer('person', 'person-outline'),
          ...(unreadTipCount > 0 && {
            tabBarBadge: unreadTipCount,
            tabBarAccessibilityLabel: `${t('account.title')}, ${t('account.tips.unreadCount', { count: unreadTipCount })}`,
          }),
        }}
      />
    </Tabs.Navigator>
  );
}
