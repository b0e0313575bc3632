import { FAIL_REASONS, type FailReason } from '@vanround/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceChips, Sheet } from '../../../../shared/components';

interface FailReasonSheetProps {
  onConfirm(failReason: FailReason): void;
  onClose(): void;
}

/** Choosing and confirming are separate taps, because a failed stop cannot be reopened. */
export function FailReasonSheet({ onConfirm, onClose }: FailReasonSheetProps) {
  const { t } = useTranslation();
  const [failReason, setFailReason] = useState<FailReason | null>(null);
  return (
    <Sheet title={t('job.stop.failTitle')} onClose={onClose}>
      <ChoiceChips<FailReason>
        isTwoColumn
        label={t('job.stop.reason')}
        options={FAIL_REASONS.map(value => ({
          value,
          label: t(`job.stop.failReason.${value}`),
        }))}
        selectedValue={failReason}
        onSelect={setFailReason}
      />
      <Button
        variant="danger"
        icon="close-circle-outline"
        label={t('job.stop.failConfirm')}
        isDisabled={!failReason}
        onPress={() => failReason && onConfirm(failReason)}
      />
    </Sheet>
  );
}
