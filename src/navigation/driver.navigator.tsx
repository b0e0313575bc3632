import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import { NotificationSettingsScreen } from '../modules/account/screens/notification-settings/notification-settings.screen';
import { TipScreen } from '../modules/account/screens/tip/tip.screen';
import { useAuthService } from '../modules/auth/context/auth.context';
import { IncidentListScreen } from '../modules/incident/screens/incident-list/incident-list.screen';
import { IncidentStatusScreen } from '../modules/incident/screens/incident-status/incident-status.screen';
import { ReportDamageScreen } from '../modules/incident/screens/report-damage/report-damage.screen';
import { JobDetailScreen } from '../modules/job/screens/job-detail/job-detail.screen';
import { ProofBarcodeScreen } from '../modules/job/screens/proof-barcode/proof-barcode.screen';
import { ProofPhotoScreen } from '../modules/job/screens/proof-photo/proof-photo.screen';
import { ProofSignatureScreen } from '../modules/job/screens/proof-signature/proof-signature.screen';
import { StopScreen } from '../modules/job/screens/stop/stop.screen';
import { CheckInScreen } from '../modules/shift/screens/check-in/check-in.screen';
import { CheckOutScreen } from '../modules/shift/screens/check-out/check-out.screen';
import { FirstSyncScreen } from '../modules/sync/screens/first-sync/first-sync.screen';
import { UploadsScreen } from '../modules/sync/screens/uploads/uploads.screen';
import { selectHasSnapshot } from '../modules/sync/store/snapshot.slice';
import { UpdateMileageScreen } from '../modules/vehicle/screens/update-mileage/update-mileage.screen';
import { VehicleDetailScreen } from '../modules/vehicle/screens/vehicle-detail/vehicle-detail.screen';
import type { StackRoutes } from '../shared/navigation/routes';
import { TabsNavigator } from './tabs.navigator';
import { ThemedNavigationContainer } from './themed-navigation-container.component';

const Stack = createNativeStackNavigator<StackRoutes>();

export function DriverNavigator() {
  const { signOut } = useAuthService();
  const hasSnapshot = useSelector(selectHasSnapshot);
  if (!hasSnapshot) {
    return <FirstSyncScreen onSignOut={signOut} />;
  }
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabsNavigator} />
        <Stack.Screen name="CheckIn" component={CheckInScreen} />
        <Stack.Screen name="CheckOut" component={CheckOutScreen} />
        <Stack.Screen name="ReportDamage" component={ReportDamageScreen} />
        <Stack.Screen name="IncidentStatus" component={IncidentStatusScreen} />
        <Stack.Screen name="IncidentList" component={IncidentListScreen} />
        <Stack.Screen name="Uploads" component={UploadsScreen} />
        <Stack.Screen name="JobDetail" component={JobDetailScreen} />
        <Stack.Screen name="Stop" component={StopScreen} />
        <Stack.Screen name="ProofPhoto" component={ProofPhotoScreen} />
        <Stack.Screen
          name="ProofSignature"
          component={ProofSignatureScreen}
          // iOS would take a stroke to the right for its back gesture.
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="ProofBarcode" component={ProofBarcodeScreen} />
        <Stack.Screen name="VehicleDetail" component={VehicleDetailScreen} />
        <Stack.Screen name="UpdateMileage" component={UpdateMileageScreen} />
        <Stack.Screen name="Tip" component={TipScreen} />
        <Stack.Screen
          name="NotificationSettings"
          component={NotificationSettingsScreen}
        />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
