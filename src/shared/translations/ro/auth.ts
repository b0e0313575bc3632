// Machine-translated from English.
import type { Section } from '../section.interface';

export const auth: Section<'ro', 'auth'> = {
  subtitle: 'Intră cu datele primite de la flota ta.',
  username: 'Utilizator',
  password: 'Parolă',
  showPassword: 'Arată caracterele',
  hidePassword: 'Ascunde caracterele',
  signIn: 'Intră în cont',
  signOut: 'Ieși din cont',
  forgotPassword: 'Ai uitat parola? Întreabă dispecerul.',
  sessionExpired:
    'Intră din nou în cont. Tot ce ai salvat este încă pe telefon.',
  fieldError: {
    username: 'Scrie numele de utilizator',
    password: 'Scrie parola',
    newPassword: 'Folosește cel puțin {{min}} caractere',
    repeatedPassword: 'Parolele nu sunt la fel',
    tooLong: 'Prea multe caractere',
  },
  failure: {
    invalid_credentials: 'Utilizator sau parolă greșită',
    inactive: 'Accesul tău este inactiv – contactează operatorul flotei',
    too_many_attempts:
      'Prea multe încercări greșite. Așteaptă 15 minute sau cere-i dispecerului o parolă nouă.',
    password_unchanged: 'Alege altă parolă decât cea temporară',
    unreachable: 'Serverul nu răspunde. Verifică semnalul și încearcă din nou.',
  },
  newPassword: {
    title: 'Alege o parolă nouă',
    message:
      'Parola de la flotă este temporară. Alege una pe care o știi doar tu.',
    label: 'Parolă nouă',
    hint: 'Cel puțin {{min}} caractere',
    repeatLabel: 'Repetă parola',
    submit: 'Salvează parola',
  },
};
