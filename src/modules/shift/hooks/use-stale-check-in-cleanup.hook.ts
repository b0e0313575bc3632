import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ignoreError } from '../../../core/utils/async.util';
import { showToast } from '../../../shared/components';
import { useCurrentTime } from '../../../shared/hooks/use-current-time.hook';
import { useDriverContext } from '../../sync/context/driver.context';
import {
  discardCheckInDraft,
  isCheckInDraftStale,
} from '../services/check-in.service';
import {
  selectCheckInDraft,
  type ShiftDraftsState,
} from '../store/shift-drafts.slice';

/**
 * Discards an expired draft while the calling screen has focus. Pause it during a capture, whose
 * photo would otherwise be stored under a draft that no longer exists.
 */
export function useStaleCheckInCleanup({ isPaused = false } = {}): void {
  const { t } = useTranslation();
  const context = useDriverContext<ShiftDraftsState>();
  const draft = useSelector(selectCheckInDraft);
  const lastTickMs = useCurrentTime();
  const isEnabled = useIsFocused() && !isPaused;

  useEffect(() => {
    if (
      isEnabled &&
      draft &&
      isCheckInDraftStale(draft, context.devices.clock.getTime())
    ) {
      // The next tick repeats a failed discard, and `submitCheckIn` refuses the draft meanwhile.
      discardCheckInDraft(context).then(
        () => showToast('bad', t('reasons.draft_stale')),
        ignoreError,
      );
    }
  }, [context, draft, isEnabled, lastTickMs, t]);
}
