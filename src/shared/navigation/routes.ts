import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Stop } from '@vanround/contract';

/** Enough to record proof for a stop, even after dispatch has removed it. */
export type StopReference = Pick<Stop, 'id' | 'jobId' | 'address'>;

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
  JobDetail: { jobId: string };
  Stop: { stop: StopReference };
  ProofPhoto: { stop: StopReference };
  ProofSignature: { stop: StopReference };
  ProofBarcode: { stop: StopReference };
  VehicleDetail: { vehicleId: string };
  UpdateMileage: { vehicleId: string };
  Tip: { tipId: string };
  NotificationSettings: undefined;
};

export type StackScreenProps<Route extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Route>;

export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
