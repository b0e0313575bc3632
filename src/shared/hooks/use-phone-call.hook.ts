import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showToast } from '../components/toast.component';

export function usePhoneCall() {
  const { t } = useTranslation();
  return function openDialer(phoneNumber: string): void {
    // "(0)" marks a trunk prefix that is not dialled after a country code.
    const dialString = phoneNumber
      .replace(/^(\+\d+\s*)\(0\)/, '$1')
      .replace(/[^\d+]/g, '');
    Linking.openURL(`tel:${dialString}`).catch(() =>
      showToast('bad', t('common.callFailed', { phoneNumber })),
    );
  };
}
