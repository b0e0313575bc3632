import { MAX_INCIDENT_PHOTOS } from '@vanround/contract';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  Banner,
  Button,
  DoubleTapGuard,
  isNoteValid,
  LinkCard,
  NoteField,
  Screen,
  ScreenHeader,
} from '../../../../shared/components';
import {
  PhotoGrid,
  PhotoTile,
} from '../../../photo/components/photo-grid.component';
import { EmergencyCallButton } from '../../components/emergency-call-button.component';
import { INCIDENT_ICONS } from '../../components/incident-icons.constant';
import {
  incidentDraftChanged,
  type IncidentDraft,
} from '../../store/incident-draft.slice';
import { LocationNotice } from './location-notice.component';
import type { ReportDamageViewModel } from './report-damage.view-model';

export function ReviewStep({
  viewModel,
  draft,
}: {
  viewModel: ReportDamageViewModel;
  draft: IncidentDraft;
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { photos, setStep } = viewModel;
  const canSubmit = photos.length > 0 && isNoteValid(draft.description);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('incident.reportDamage')}
          subtitle={t('incident.step', { number: 4 })}
          onBack={viewModel.goBack}
        />
      }
      footer={
        <DoubleTapGuard>
          <Button
            isMainAction
            icon="paper-plane"
            label={t('incident.submit')}
            isDisabled={!canSubmit}
            isBusy={viewModel.isSubmitting}
            onPress={() => viewModel.submitReport(draft)}
          />
        </DoubleTapGuard>
      }
    >
      {draft.type === 'collision' && <EmergencyCallButton />}
      <LinkCard
        icon={INCIDENT_ICONS[draft.type]}
        title={t(`incident.type.${draft.type}`)}
        subtitle={draft.vehicle.plate}
        onPress={() => setStep({ name: 'type' })}
      />
      <PhotoGrid>
        {photos.map((photo, index) => {
          const caption = t('incident.photoNumber', { number: index + 1 });
          return (
            <PhotoTile
              key={photo.id}
              photoId={photo.id}
              caption={caption}
              accessibilityLabel={t('photo.openPhoto', { name: caption })}
              badge={
                photo.qualityVerdict === 'pass'
                  ? undefined
                  : { icon: 'alert', tone: 'warning' }
              }
              onPress={() => setStep({ name: 'viewer', photo })}
            />
          );
        })}
        {photos.length < MAX_INCIDENT_PHOTOS && (
          <PhotoTile
            caption={t('incident.addPhoto')}
            accessibilityLabel={t('incident.addPhoto')}
            onPress={() => setStep({ name: 'camera' })}
          />
        )}
      </PhotoGrid>
      {photos.length === 0 && (
        <Banner tone="warning" message={t('incident.photoRequired')} />
      )}
      <NoteField
        label={t('incident.description')}
        placeholder={t('incident.descriptionPlaceholder')}
        value={draft.description}
        onChangeText={description =>
          dispatch(incidentDraftChanged({ ...draft, description }))
        }
      />
      <LocationNotice />
    </Screen>
  );
}
