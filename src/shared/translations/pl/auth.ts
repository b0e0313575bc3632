// Machine-translated from English.
import type { Section } from '../section.interface';

export const auth: Section<'pl', 'auth'> = {
  subtitle: 'Zaloguj się danymi od swojej floty.',
  username: 'Login',
  password: 'Hasło',
  showPassword: 'Pokaż znaki',
  hidePassword: 'Ukryj znaki',
  signIn: 'Zaloguj się',
  signOut: 'Wyloguj się',
  forgotPassword: 'Nie pamiętasz hasła? Zapytaj dyspozytora.',
  sessionExpired:
    'Zaloguj się ponownie. Wszystko, co zapisano, nadal jest w telefonie.',
  fieldError: {
    username: 'Wpisz login',
    password: 'Wpisz hasło',
    newPassword: 'Użyj co najmniej {{min}} znaków',
    repeatedPassword: 'Hasła nie są takie same',
    tooLong: 'Za dużo znaków',
  },
  failure: {
    invalid_credentials: 'Błędny login lub hasło',
    inactive: 'Twój dostęp jest nieaktywny – skontaktuj się z operatorem floty',
    too_many_attempts:
      'Za dużo błędnych prób. Poczekaj 15 minut lub poproś dyspozytora o nowe hasło.',
    password_unchanged: 'Wybierz hasło inne niż tymczasowe',
    unreachable:
      'Brak połączenia z serwerem. Sprawdź zasięg i spróbuj ponownie.',
  },
  newPassword: {
    title: 'Ustaw nowe hasło',
    message:
      'Hasło od floty jest tymczasowe. Wybierz takie, które znasz tylko Ty.',
    label: 'Nowe hasło',
    hint: 'Co najmniej {{min}} znaków',
    repeatLabel: 'Powtórz hasło',
    submit: 'Zapisz hasło',
  },
};
