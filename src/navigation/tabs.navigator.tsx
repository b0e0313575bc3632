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
import { TabLabel } from './tab-label.component';
import { usePushLinks } from './use-push-links.hook';

const Tabs = createBottomTabNavigator<TabRoutes>();

function createTabOptions(
  title: string,
  focusedIcon: IconName,
  icon: IconName,
  badge?: { count: number; label: string },
): BottomTabNavigationOptions {
  return {
    title,
    // On iOS, the default label adds English words in every language.
    tabBarAccessibilityLabel: badge?.count ? `${title}, ${badge.label}` : title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? focusedIcon : icon} color={color} size={26} />
    ),
    tabBarLabel: ({ color }) => (
      <TabLabel title={title} color={color} badgeCount={badge?.count} />
    ),
  };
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
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: TOUCH_SIZE.mainAction + insets.bottom,
          paddingTop: 3,
        },
      }}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t('home.title'), 'home', 'home-outline')}
      />
      <Tabs.Screen
        name="Jobs"
        component={JobListScreen}
        options={createTabOptions(t('job.title'), 'cube', 'cube-outline')}
      />
      <Tabs.Screen
        name="Vehicles"
        component={VehicleListScreen}
        options={createTabOptions(t('vehicle.title'), 'bus', 'bus-outline')}
      />
      <Tabs.Screen
        name="Account"
        component={AccountScreen}
        options={createTabOptions(
          t('account.title'),
          'person',
          'person-outline',
          {
            count: unreadTipCount,
            label: t('account.tips.unreadCount', { count: unreadTipCount }),
          },
        )}
      />
    </Tabs.Navigator>
  );
}
