import { useTranslation } from 'react-i18next';
import { Button } from './button.component';
import { ConfirmationSheet } from './confirmation-sheet.component';

interface LeaveDraftSheetProps {
  title: string;
  message: string;
  /** Omitted for input that is not stored as a draft. */
  onKeep?(): void;
  onDiscard(): void;
  onClose(): void;
}

export function LeaveDraftSheet({
  onKeep,
  onDiscard,
  ...sheetProps
}: LeaveDraftSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      {...sheetProps}
      confirmLabel={t('common.discard')}
      closeLabel={t('common.draft.stay')}
      onConfirm={onDiscard}
    >
      {onKeep && (
        <Button
          icon="save-outline"
          label={t('common.draft.keep')}
          onPress={onKeep}
        />
      )}
    </ConfirmationSheet>
  );
}
