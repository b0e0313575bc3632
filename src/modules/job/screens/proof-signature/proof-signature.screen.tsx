import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  Banner,
  Button,
  FontScaleLimit,
  LeaveDraftSheet,
  MAX_FIXED_FONT_SCALE,
  ScreenHeader,
} from '../../../../shared/components';
import { useDevices } from '../../../../shared/context/devices.context';
import type { StackScreenProps } from '../../../../shared/navigation/routes';
import { useProofSignatureStyles } from './proof-signature.style';
import { useProofSignatureViewModel } from './proof-signature.view-model';

/** Not a `Screen`, because a scrolling parent would take over the pad's strokes. */
export function ProofSignatureScreen({
  navigation,
  route,
}: StackScreenProps<'ProofSignature'>) {
  const { stop } = route.params;
  const { t } = useTranslation();
  const { SignaturePad } = useDevices();
  const insets = useSafeAreaInsets();
  const styles = useProofSignatureStyles();
  const viewModel = useProofSignatureViewModel(stop);

  return (
    <View style={[styles.page, { paddingBottom: insets.bottom }]}>
      <ScreenHeader
        title={t('job.proof.kind.signature')}
        subtitle={stop.address}
        onBack={navigation.goBack}
      />
      <FontScaleLimit value={MAX_FIXED_FONT_SCALE}>
        <View style={styles.content}>
          <AppText variant="strong">{t('job.signature.prompt')}</AppText>
          <View style={styles.pad}>
            <SignaturePad
              key={viewModel.padKey}
              onChange={viewModel.changeSignature}
            />
            {viewModel.refusal && (
              <View style={styles.refusal}>
                <Banner
                  tone="bad"
                  message={t(`job.proof.refusal.${viewModel.refusal}`)}
                />
              </View>
            )}
          </View>
          <Button
            variant="secondary"
            icon="backspace-outline"
            label={t('job.signature.clear')}
            onPress={viewModel.clearSignature}
          />
          <Button
            isMainAction
            icon="checkmark"
            label={t('job.signature.save')}
            isBusy={viewModel.isSaving}
            onPress={viewModel.saveSignature}
          />
        </View>
      </FontScaleLimit>
      {viewModel.isLeaveSheetOpen && (
        <LeaveDraftSheet
          title={t('job.signature.leaveTitle')}
          message={t('job.signature.leaveMessage')}
          onDiscard={viewModel.discardAndLeave}
          onClose={viewModel.closeLeaveSheet}
        />
      )}
    </View>
  );
}
