import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components';
import { usePhoneCall } from '../../../shared/hooks/use-phone-call.hook';

const EMERGENCY_NUMBER = '112';

export function EmergencyCallButton() {
  const { t } = useTranslation();
  const openDialer = usePhoneCall();
  return (
    <Button
      variant="danger"
      icon="call"
      label={t('incident.callEmergency', { phoneNumber: EMERGENCY_NUMBER })}
      onPress={() => openDialer(EMERGENCY_NUMBER)}
    />
  );
}
