import { PHOTO_ANGLES } from '@vanround/contract';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  Banner,
  Button,
  Card,
  Plate,
  SummaryRow,
  WrapRow,
} from '../../../shared/components';
import { useFormatters } from '../../../shared/context/language.context';
import { useCurrentTime } from '../../../shared/hooks/use-current-time.hook';
import { useStackNavigation } from '../../../shared/navigation/routes';
import type { SyncState } from '../../sync/store/sync-store.interface';
import { selectVehicleById } from '../../vehicle/store/vehicle.selector';
import { useStaleCheckInCleanup } from '../hooks/use-stale-check-in-cleanup.hook';
import {
  selectActiveShift,
  type ActiveShift,
} from '../store/active-shift.selector';
import {
  selectCheckInDraft,
  selectCheckInPhotos,
} from '../store/shift-drafts.slice';

function OnShiftCard({ shift }: { shift: ActiveShift }) {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const navigation = useStackNavigation();
  const nowMs = useCurrentTime();
  const vehicle = useSelector((state: SyncState) =>
    selectVehicleById(state, shift.vehicleId),
  );
  return (
    <Card>
      <SummaryRow
        icon="time-outline"
        tone="good"
        titleVariant="heading"
        title={t('shift.onShiftSince', {
          time: formatRecentTime(shift.startedAt, nowMs),
        })}
        subtitle={vehicle?.model}
      />
      <WrapRow>
        <Plate plate={shift.plate} />
      </WrapRow>
      {shift.reviewReason && (
        <Banner
          tone="warning"
          icon="eye-outline"
          message={t('shift.underReview')}
        />
      )}
      <Button
        isMainAction
        icon="stop"
        label={t('shift.endShift')}
        onPress={() => navigation.navigate('CheckOut')}
      />
    </Card>
  );
}

function OffShiftCard() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const draft = useSelector(selectCheckInDraft);
  const photoCount = useSelector(selectCheckInPhotos).length;
  return (
    <Card>
      <SummaryRow
        icon="moon-outline"
        titleVariant="heading"
        title={t('shift.offShift')}
        subtitle={
          draft
            ? t('shift.draftProgress', {
                plate: draft.vehicle.plate,
                taken: photoCount,
                total: PHOTO_ANGLES.length,
              })
            : t('shift.startAdvice')
        }
      />
      <Button
        isMainAction
        icon={draft ? 'camera-outline' : 'qr-code-outline'}
        label={draft ? t('shift.continueCheckIn') : t('shift.startShift')}
        onPress={() => navigation.navigate('CheckIn')}
      />
    </Card>
  );
}

export function ShiftCard() {
  const shift = useSelector(selectActiveShift);
  useStaleCheckInCleanup();
  return shift ? <OnShiftCard shift={shift} /> : <OffShiftCard />;
}
