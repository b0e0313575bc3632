import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Jobs: undefined;
  Vehicles: undefined;
  Account: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CheckIn: undefined;
  CheckOut: undefined;
  /** `isResuming` opens the stored draft without asking first. */
  ReportDamage: { vehicleId?: string; isResuming?: boolean };
  IncidentStatus: { incidentId: string };
  IncidentList: undefined;
  Uploads: undefined;
};

export type StackScreenProps<Route extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Route>;

export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
