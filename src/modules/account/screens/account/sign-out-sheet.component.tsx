import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner, ConfirmationSheet } from '../../../../shared/components';
import { useAuthService } from '../../../auth/context/auth.context';
import { selectIncidentDraft } from '../../../incident/store/incident-draft.slice';
import { selectParkedCount } from '../../../sync/store/outbox.selector';
import { selectUnsentCount } from '../../../sync/store/outbox.slice';

function OutboxBanner() {
  const { t } = useTranslation();
  const count = useSelector(selectUnsentCount);
  const parkedCount = useSelector(selectParkedCount);
  if (parkedCount > 0) {
    return <Banner tone="bad" message={t('account.signOut.parked')} />;
  }
  return count > 0 ? (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      message={t('account.signOut.unsent', { count })}
    />
  ) : (
    <Banner tone="good" message={t('account.signOut.allSent')} />
  );
}

export function SignOutSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { signOut } = useAuthService();
  const incidentDraft = useSelector(selectIncidentDraft);
  return (
    <ConfirmationSheet
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      confirmLabel={t('auth.signOut')}
      confirmIcon="log-out-outline"
      onConfirm={signOut}
      onClose={onClose}
    >
      {incidentDraft && (
        <Banner
          tone="warning"
          message={t('account.signOut.unsubmittedReport')}
        />
      )}
      <OutboxBanner />
    </ConfirmationSheet>
  );
}
