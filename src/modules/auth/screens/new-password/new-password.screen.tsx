import { MIN_PASSWORD_LENGTH, type LoginRequest } from '@vanround/contract';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  Button,
  Screen,
  ScreenHeader,
} from '../../../../shared/components';
import { PasswordField } from '../../components/password-field.component';
import { useNewPasswordViewModel } from './new-password.view-model';

export function NewPasswordScreen({
  credentials,
  onBack,
}: {
  credentials: LoginRequest;
  onBack(): void;
}) {
  const { t } = useTranslation();
  const viewModel = useNewPasswordViewModel(credentials);
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('auth.newPassword.title')}
          subtitle={credentials.username}
          onBack={onBack}
        />
      }
      footer={
        <>
          {viewModel.failure && (
            <Banner
              tone="bad"
              message={t(`auth.failure.${viewModel.failure}`)}
            />
          )}
          <Button
            isMainAction
            label={t('auth.newPassword.submit')}
            isBusy={viewModel.isSubmitting}
            onPress={viewModel.submitForm}
          />
        </>
      }
    >
      <AppText tone="neutral">{t('auth.newPassword.message')}</AppText>
      <PasswordField
        {...viewModel.newPasswordField}
        label={t('auth.newPassword.label')}
        hint={t('auth.newPassword.hint', { min: MIN_PASSWORD_LENGTH })}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={viewModel.focusRepeatedPassword}
      />
      <PasswordField
        {...viewModel.repeatedPasswordField}
        label={t('auth.newPassword.repeatLabel')}
        returnKeyType="go"
        onSubmitEditing={viewModel.submitForm}
      />
    </Screen>
  );
}
