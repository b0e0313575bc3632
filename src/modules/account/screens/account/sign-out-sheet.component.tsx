import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  Banner,
  Button,
  DoubleTapGuard,
  Sheet,
} from '../../../../shared/components';
import { useAuthService } from '../../../auth/context/auth.context';
import { selectUnsentCount } from '../../../sync/store/outbox.slice';

export function SignOutSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { signOut } = useAuthService();
  const count = useSelector(selectUnsentCount);
  return (
    <Sheet
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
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
      <DoubleTapGuard>
        <Button
          variant="danger"
          icon="log-out-outline"
          label={t('auth.signOut')}
          onPress={signOut}
        />
      </DoubleTapGuard>
    </Sheet>
  );
}
