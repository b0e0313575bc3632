import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../../shared/components';
import { usePhoneCall } from '../../../shared/hooks/use-phone-call.hook';
import { selectFleet } from '../store/snapshot.slice';

/** Renders nothing if the fleet has no dispatch phone number. */
export function CallDispatchButton() {
  const { t } = useTranslation();
  const { dispatchPhone } = useSelector(selectFleet);
  const openDialer = usePhoneCall();
  if (!dispatchPhone) {
    return null;
  }
  return (
    <Button
      variant="secondary"
      icon="call-outline"
      label={t('common.callDispatch')}
      onPress={() => openDialer(dispatchPhone)}
    />
  );
}
