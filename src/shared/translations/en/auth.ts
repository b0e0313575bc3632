export const auth = {
  subtitle: 'Sign in with the login from your fleet.',
  username: 'Username',
  password: 'Password',
  showPassword: 'Show characters',
  hidePassword: 'Hide characters',
  signIn: 'Sign in',
  signOut: 'Sign out',
  forgotPassword: 'Forgot your password? Ask your dispatcher.',
  sessionExpired:
    'Please sign in again. Everything you saved is still on this phone.',
  fieldError: {
    username: 'Enter your username',
    password: 'Enter your password',
    newPassword: 'Use at least {{min}} characters',
    repeatedPassword: 'The two passwords are not the same',
    tooLong: 'This is too long',
  },
  failure: {
    invalid_credentials: 'Username or password incorrect',
    inactive: 'Your access is inactive — contact your fleet operator',
    too_many_attempts:
      'Too many wrong tries. Wait 15 minutes, or ask your dispatcher for a new password.',
    password_unchanged: 'Choose a password that differs from the temporary one',
    unreachable: 'Cannot reach the server. Check your signal and try again.',
  },
  newPassword: {
    title: 'Choose a new password',
    message:
      'The password from your fleet is temporary. Choose one that only you know.',
    label: 'New password',
    hint: 'At least {{min}} characters',
    repeatLabel: 'Repeat the password',
    submit: 'Save password',
  },
};
