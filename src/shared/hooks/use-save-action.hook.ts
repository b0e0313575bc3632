import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/toast.component';

/** Wraps a write to the phone's storage: a second tap while it runs is ignored, and a failure is shown. */
export function useSaveAction<Args extends unknown[]>(
  save: (...args: Args) => Promise<unknown>,
) {
  const { t } = useTranslation();
  // State updates too late for two taps within one frame.
  const isSavingRef = useRef(false);
  const [isSaving, setIsSaving] = useState(false);

  async function runSave(...args: Args): Promise<void> {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    setIsSaving(true);
    try {
      await save(...args);
    } catch {
      showToast('bad', t('common.saveFailed'));
    } finally {
      isSavingRef.current = false;
      setIsSaving(false);
    }
  }

  return [runSave, isSaving] as const;
}
