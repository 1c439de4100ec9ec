import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAccount } from '../hooks/services';

/** Opens the screen of a tapped notification. Call it in a screen that is always mounted. */
export function useNotificationTaps(): void {
  const navigation = useNavigation();
  const { push } = useAccount();
  useEffect(
    () =>
      push.onOpen(target =>
        navigation.dispatch(
          CommonActions.navigate(target.name, 'params' in target ? target.params : undefined),
        ),
      ),
    [navigation, push],
  );
}
