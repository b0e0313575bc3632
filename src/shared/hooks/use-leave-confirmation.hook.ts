import { useState } from 'react';
import { useBackInterceptor } from './use-back-interceptor.hook';

/** While `hasUnsavedInput`, going back opens a `LeaveDraftSheet` instead. */
export function useLeaveConfirmation(hasUnsavedInput: boolean) {
  const [isLeaveSheetOpen, setIsLeaveSheetOpen] = useState(false);
  const leaveScreen = useBackInterceptor(
    () => setIsLeaveSheetOpen(true),
    hasUnsavedInput,
  );
  return {
    isLeaveSheetOpen,
    leaveScreen,
    closeLeaveSheet: () => setIsLeaveSheetOpen(false),
    discardAndLeave() {
      setIsLeaveSheetOpen(false);
      leaveScreen();
    },
  };
}
