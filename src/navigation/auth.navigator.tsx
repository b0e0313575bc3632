import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { LoginRequest } from '@vanround/contract';
import { useState } from 'react';
import type { SessionStatus } from '../core/auth/session.store';
import { NewPasswordScreen } from '../modules/auth/screens/new-password/new-password.screen';
import { SignInScreen } from '../modules/auth/screens/sign-in/sign-in.screen';
import { ThemedNavigationContainer } from './themed-navigation-container.component';

const Stack = createNativeStackNavigator<{
  SignIn: undefined;
  NewPassword: undefined;
}>();

export function AuthNavigator({
  sessionStatus,
}: {
  sessionStatus: SessionStatus;
}) {
  // Not a route parameter, so that the password stays out of the navigation state.
  const [credentials, setCredentials] = useState<LoginRequest | null>(null);
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn">
          {({ navigation }) => (
            <SignInScreen
              sessionStatus={sessionStatus}
              onPasswordChangeRequired={temporaryCredentials => {
                setCredentials(temporaryCredentials);
                navigation.navigate('NewPassword');
              }}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="NewPassword">
          {({ navigation }) =>
            credentials && (
              <NewPasswordScreen
                credentials={credentials}
                onBack={navigation.goBack}
              />
            )
          }
        </Stack.Screen>
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
