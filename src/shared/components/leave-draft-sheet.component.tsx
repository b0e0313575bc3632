import { useTranslation } from 'react-i18next';
import { Button } from './button.component';
import { Sheet } from './sheet.component';

interface LeaveDraftSheetProps {
  title: string;
  message: string;
  onKeep(): void;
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
    <Sheet {...sheetProps} closeLabel={t('common.draft.stay')}>
      <Button
        icon="save-outline"
        label={t('common.draft.keep')}
        onPress={onKeep}
      />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('common.discard')}
        onPress={onDiscard}
      />
    </Sheet>
  );
}
