import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button } from '../../../../shared/components';
import { useAnnouncement } from '../../../../shared/hooks/use-announcement.hook';
import { FailReasonSheet } from './fail-reason-sheet.component';
import { useStopStyles } from './stop.style';
import type { StopViewModel } from './stop.view-model';

export function StatusButtons({ viewModel }: { viewModel: StopViewModel }) {
  const { stop, changeStop, isSaving, isProofErrorVisible } = viewModel;
  const { t } = useTranslation();
  const styles = useStopStyles();
  const [isFailSheetOpen, setIsFailSheetOpen] = useState(false);
  const isPending = stop?.status === 'pending';
  const error = isProofErrorVisible ? t('reasons.proof_required') : undefined;
  useAnnouncement(error);

  return (
    <>
      {isPending && (
        <Button
          isMainAction
          icon="location"
          label={t('job.stop.status.arrived')}
          isBusy={isSaving}
          onPress={() => changeStop({ status: 'arrived' })}
        />
      )}
      {isProofErrorVisible && (
        <AppText role="alert" variant="label" tone="bad" isCentered>
          {error}
        </AppText>
      )}
      <View style={styles.row}>
        <View style={styles.rowItem}>
          <Button
            isMainAction={!isPending}
            variant="danger"
            icon="close"
            label={t('job.stop.status.failed')}
            isDisabled={isPending}
            onPress={() => setIsFailSheetOpen(true)}
          />
        </View>
        <View style={styles.rowItem}>
          <Button
            isMainAction={!isPending}
            icon="checkmark"
            label={t('job.stop.status.delivered')}
            isDisabled={isPending}
            isBusy={isSaving && !isPending}
            onPress={() => changeStop({ status: 'delivered' })}
          />
        </View>
      </View>
      {isFailSheetOpen && (
        <FailReasonSheet
          onClose={() => setIsFailSheetOpen(false)}
          onConfirm={failReason => {
            setIsFailSheetOpen(false);
            changeStop({ status: 'failed', failReason });
          }}
        />
      )}
    </>
  );
}
