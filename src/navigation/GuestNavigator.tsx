import { EnterTransferCodeScreen } from '../screens/account/EnterTransferCodeScreen';
import { RegisterScreen } from '../screens/onboarding/RegisterScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { SignedOutScreen } from '../screens/session/SignedOutScreen';
import { Stack, stackOptions } from './Stack';

/** The screens that need no account. */
export function GuestNavigator({ isSignedOut }: { isSignedOut: boolean }) {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      {isSignedOut ? (
        <Stack.Screen name="SignedOut" component={SignedOutScreen} />
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="EnterTransferCode" component={EnterTransferCodeScreen} />
    </Stack.Navigator>
  );
}
