import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootParams } from './routes';

export const Stack = createNativeStackNavigator<RootParams>();

// Each screen draws its own header card.
export const stackOptions = { headerShown: false };
