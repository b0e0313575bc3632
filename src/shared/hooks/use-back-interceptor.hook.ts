import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

/**
 * Routes Android's back button and iOS's back gesture to `onBack` while `isEnabled`. Returns the
 * function that really leaves the screen: by going back, or by the given `navigate` call.
 */
export function useBackInterceptor(onBack: () => void, isEnabled = true) {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);

  usePreventRemove(isEnabled, ({ data }) =>
    isLeavingRef.current ? navigation.dispatch(data.action) : onBack(),
  );

  return function leaveScreen(navigate: () => void = navigation.goBack): void {
    if (!isLeavingRef.current) {
      isLeavingRef.current = true;
      navigate();
    }
  };
}
