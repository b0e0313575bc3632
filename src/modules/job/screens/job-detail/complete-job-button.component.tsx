import type { Job } from '@vanround/contract';
import { useTranslation } from 'react-i18next';
import { AppText, Button } from '../../../../shared/components';
import { useJobChange } from '../../hooks/use-job-change.hook';
import { getStopProgress } from '../../utils/job-progress.util';

export function CompleteJobButton({ job }: { job: Job }) {
  const { t } = useTranslation();
  const [changeJob, isSaving] = useJobChange(job.id);
  const { count, finished } = getStopProgress(job.stops);
  const openStopCount = count - finished;
  return (
    <>
      {openStopCount > 0 && (
        <AppText variant="caption" isCentered>
          {t('job.detail.openStops', { count: openStopCount })}
        </AppText>
      )}
      <Button
        isMainAction
        icon="checkmark-done"
        label={t('job.detail.complete')}
        isDisabled={openStopCount > 0}
        isBusy={isSaving}
        onPress={() => changeJob('completed')}
      />
    </>
  );
}
