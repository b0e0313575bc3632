import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { loginRequestSchema, type LoginRequest } from '@vanround/contract';
import { useForm } from 'react-hook-form';
import { useAuthService } from '../../context/auth.context';
import { useAuthField } from '../../hooks/use-auth-field.hook';
import { getAuthFailure } from '../../services/auth.service';

export function useSignInViewModel(
  onPasswordChangeRequired: (credentials: LoginRequest) => void,
) {
  const { signIn } = useAuthService();
  const form = useForm({
    resolver: zodResolver(loginRequestSchema),
    defaultValues: { username: '', password: '' },
  });
  const mutation = useMutation({
    mutationFn: signIn,
    onSuccess(outcome, credentials) {
      if (outcome === 'password_change_required') {
        onPasswordChangeRequired(credentials);
      }
    },
  });

  return {
    usernameField: useAuthField(form.control, 'username'),
    passwordField: useAuthField(form.control, 'password'),
    failure: getAuthFailure(mutation.data),
    isSubmitting: mutation.isPending,
    focusPassword: () => form.setFocus('password'),
    submitForm: form.handleSubmit(credentials => mutation.mutate(credentials)),
  };
}
