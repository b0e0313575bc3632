import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../shared/components';
import { useRequestedPermission } from '../../../../shared/hooks/use-requested-permission.hook';

/** Asks for the permission before the submit, so that the system's dialog does not use up the fix's timeout. */
export function LocationNotice() {
  const { t } = useTranslation();
  const isPermitted = useRequestedPermission('location');
  if (isPermitted === false) {
    return (
      <Banner
        tone="warning"
        icon="location-outline"
        message={t('incident.locationDenied')}
      />
    );
  }
  return (
    <Banner
      tone="neutral"
      icon="location-outline"
      message={t('incident.locationNotice')}
    />
  );
}
