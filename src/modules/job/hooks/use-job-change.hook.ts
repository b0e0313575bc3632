import type { JobChangeRequest } from '@vanround/contract';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../shared/components';
import { useSaveAction } from '../../../shared/hooks/use-save-action.hook';
import { useDriverContext } from '../../sync/context/driver.context';
import { submitJobChange } from '../services/job-change.service';

export function useJobChange(jobId: string) {
  const { t } = useTranslation();
  const context = useDriverContext();
  return useSaveAction(async (status: JobChangeRequest['status']) => {
    const refusal = await submitJobChange(context, jobId, status);
    if (refusal) {
      showToast('bad', t(`reasons.${refusal}`));
    } else if (status === 'completed') {
      showToast('good', t('job.detail.completed'));
    }
  });
}
