import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components';
import { useJobChange } from '../hooks/use-job-change.hook';

export function StartJobButton({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const [changeJob, isSaving] = useJobChange(jobId);
  return (
    <Button
      isMainAction
      icon="play"
      label={t('job.detail.start')}
      isBusy={isSaving}
      onPress={() => changeJob('in_progress')}
    />
  );
}
