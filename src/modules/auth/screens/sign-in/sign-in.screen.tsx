import type { LoginRequest } from '@vanround/contract';
import { useTranslation } from 'react-i18next';
import type { SessionStatus } from '../../../../core/auth/session.store';
import {
  AppText,
  Banner,
  Button,
  TextField,
} from '../../../../shared/components';
import { SignInLayout } from '../../components/sign-in-layout.component';
import { PasswordField } from '../../components/password-field.component';
import { useSignInViewModel } from './sign-in.view-model';

interface SignInScreenProps {
  /** How the previous session ended. */
  sessionStatus: SessionStatus;
  onPasswordChangeRequired(credentials: LoginRequest): void;
}

export function SignInScreen({
  sessionStatus,
  onPasswordChangeRequired,
}: SignInScreenProps) {
  const { t } = useTranslation();
  const viewModel = useSignInViewModel(onPasswordChangeRequired);
  const failure =
    viewModel.failure ??
    (sessionStatus === 'inactive' ? 'inactive' : undefined);

  return (
    <SignInLayout
      footer={
        <>
          {failure && (
            <Banner tone="bad" message={t(`auth.failure.${failure}`)} />
          )}
          <Button
            isMainAction
            label={t('auth.signIn')}
            isBusy={viewModel.isSubmitting}
            onPress={viewModel.submitForm}
          />
        </>
      }
    >
      {sessionStatus === 'expired' && !failure && (
        <Banner tone="warning" message={t('auth.sessionExpired')} />
      )}
      <TextField
        {...viewModel.usernameField}
        label={t('auth.username')}
        testID="username-input"
        icon="person-outline"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={viewModel.focusPassword}
      />
      <PasswordField
        {...viewModel.passwordField}
        label={t('auth.password')}
        testID="password-input"
        returnKeyType="go"
        onSubmitEditing={viewModel.submitForm}
      />
      <AppText variant="caption" isCentered>
        {t('auth.forgotPassword')}
      </AppText>
    </SignInLayout>
  );
}
