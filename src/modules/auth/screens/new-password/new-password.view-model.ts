import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import {
  changePasswordRequestSchema,
  type LoginRequest,
} from '@vanround/contract';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAuthService } from '../../context/auth.context';
import { useAuthField } from '../../hooks/use-auth-field.hook';
import { getAuthFailure } from '../../services/auth.service';

const formSchema = changePasswordRequestSchema
  .pick({ newPassword: true })
  .extend({ repeatedPassword: z.string().normalize() })
  .refine(values => values.newPassword === values.repeatedPassword, {
    path: ['repeatedPassword'],
  });

export function useNewPasswordViewModel(credentials: LoginRequest) {
  const { changePassword } = useAuthService();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { newPassword: '', repeatedPassword: '' },
  });
  const mutation = useMutation({
    mutationFn: (newPassword: string) =>
      changePassword(credentials, newPassword),
  });

  return {
    newPasswordField: useAuthField(form.control, 'newPassword'),
    repeatedPasswordField: useAuthField(form.control, 'repeatedPassword'),
    failure: getAuthFailure(mutation.data),
    isSubmitting: mutation.isPending,
    focusRepeatedPassword: () => form.setFocus('repeatedPassword'),
    submitForm: form.handleSubmit(({ newPassword }) =>
      mutation.mutate(newPassword),
    ),
  };
}
