import {
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useRef } from 'react';

/**
 * Routes Android's back button and iOS's back gesture to `onBack` while `isEnabled`. Returns the
 * function that really leaves the screen: by removing it, or by the given `navigate` call.
 */
export function useBackInterceptor(onBack: () => void, isEnabled = true) {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);

  usePreventRemove(isEnabled, ({ data }) =>
    isLeavingRef.current ? navigation.dispatch(data.action) : onBack(),
  );

  // Without `target`, the action removes the top screen, which a notification may have opened meanwhile.
  function removeOwnScreen(): void {
    navigation.dispatch(state => ({
      ...StackActions.pop(),
      target: state.key,
    }));
  }

  return function leaveScreen(navigate = removeOwnScreen): void {
    if (!isLeavingRef.current) {
      isLeavingRef.current = true;
      navigate();
    }
  };
}
