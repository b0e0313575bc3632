import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner, ConfirmationSheet } from '../../../../shared/components';
import { useAuthService } from '../../../auth/context/auth.context';
import { selectUnsentCount } from '../../../sync/store/outbox.slice';

export function SignOutSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { signOut } = useAuthService();
  const count = useSelector(selectUnsentCount);
  return (
    <ConfirmationSheet
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      confirmLabel={t('auth.signOut')}
      confirmIcon="log-out-outline"
      onConfirm={signOut}
      onClose={onClose}
    >
      {count > 0 ? (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          message={t('account.signOut.unsent', { count })}
        />
      ) : (
        <Banner tone="good" message={t('account.signOut.allSent')} />
      )}
    </ConfirmationSheet>
  );
}
