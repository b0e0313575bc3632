import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  Card,
  ConfirmationSheet,
  LinkCard,
  SummaryRow,
} from '../../../../shared/components';
import { useFormatters } from '../../../../shared/context/language.context';
import { useSaveAction } from '../../../../shared/hooks/use-save-action.hook';
import { useDriverContext } from '../../../sync/context/driver.context';
import { selectFleet } from '../../../sync/store/snapshot.slice';
import { requestDataDeletion } from '../../services/account.service';
import { selectDeletionRequest } from '../../store/account.selector';

function DeletionConfirmation({
  requestedAt,
  isSent,
}: {
  requestedAt: string;
  isSent: boolean;
}) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  return (
    <Card>
      {isSent ? (
        <SummaryRow
          icon="checkmark"
          tone="good"
          title={t('account.deletion.sentTitle')}
          subtitle={t('account.deletion.sentMessage', {
            date: formatFullDate(requestedAt),
          })}
        />
      ) : (
        <SummaryRow
          icon="time-outline"
          tone="warning"
          title={t('account.deletion.savedTitle')}
          subtitle={t('account.deletion.savedMessage')}
        />
      )}
    </Card>
  );
}

export function DeletionCard() {
  const { t } = useTranslation();
  const context = useDriverContext();
  const fleet = useSelector(selectFleet);
  const request = useSelector(selectDeletionRequest);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [confirmRequest] = useSaveAction(() => {
    // Closed first, because a sheet would cover the toast of a failed save.
    setIsSheetOpen(false);
    return requestDataDeletion(context);
  });

  if (request) {
    return <DeletionConfirmation {...request} />;
  }
  return (
    <>
      <LinkCard
        icon="trash-outline"
        title={t('account.deletion.request')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmationSheet
          title={t('account.deletion.confirmTitle')}
          message={t('account.deletion.confirmMessage', { fleet: fleet.name })}
          confirmLabel={t('account.deletion.confirm')}
          onConfirm={confirmRequest}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
