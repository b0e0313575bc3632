import { Button } from './button.component';
import { DoubleTapGuard } from './double-tap-guard.component';
import type { IconName } from './icon.component';
import { Sheet, type SheetProps } from './sheet.component';

interface ConfirmationSheetProps extends SheetProps {
  confirmLabel: string;
  confirmIcon?: IconName;
  onConfirm(): void;
}

/** Asks before a destructive action. Its button follows `children`, which hold any safe action. */
export function ConfirmationSheet({
  confirmLabel,
  confirmIcon = 'trash-outline',
  onConfirm,
  children,
  ...sheetProps
}: ConfirmationSheetProps) {
  return (
    <Sheet {...sheetProps}>
      {children}
      <DoubleTapGuard>
        <Button
          variant="danger"
          icon={confirmIcon}
          label={confirmLabel}
          onPress={onConfirm}
        />
      </DoubleTapGuard>
    </Sheet>
  );
}
