import { createRequiredContext } from '../../../shared/context/required-context.util';
import type { AuthService } from '../services/auth.service';

export const [AuthServiceProvider, useAuthService] =
  createRequiredContext<AuthService>('AuthService');
