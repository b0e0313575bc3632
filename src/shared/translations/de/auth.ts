// Machine-translated from English.
import type { Section } from '../section.interface';

export const auth: Section<'de', 'auth'> = {
  subtitle: 'Melde dich mit dem Zugang von deiner Flotte an.',
  username: 'Benutzername',
  password: 'Passwort',
  showPassword: 'Zeichen anzeigen',
  hidePassword: 'Zeichen verbergen',
  signIn: 'Anmelden',
  signOut: 'Abmelden',
  forgotPassword: 'Passwort vergessen? Frag deine Dispo.',
  sessionExpired:
    'Bitte melde dich neu an. Alles Gespeicherte ist noch auf diesem Handy.',
  fieldError: {
    username: 'Gib deinen Benutzernamen ein',
    password: 'Gib dein Passwort ein',
    newPassword: 'Nimm mindestens {{min}} Zeichen',
    repeatedPassword: 'Die Passwörter sind nicht gleich',
    tooLong: 'Das ist zu lang',
  },
  failure: {
    invalid_credentials: 'Benutzername oder Passwort falsch',
    inactive: 'Dein Zugang ist gesperrt – wende dich an deine Flottenleitung',
    too_many_attempts:
      'Zu viele Fehlversuche. Warte 15 Minuten oder bitte deine Dispo um ein neues Passwort.',
    password_unchanged: 'Wähle ein anderes Passwort als das vorläufige',
    unreachable:
      'Server nicht erreichbar. Prüfe dein Netz und versuch es noch mal.',
  },
  newPassword: {
    title: 'Neues Passwort wählen',
    message:
      'Das Passwort von deiner Flotte ist vorläufig. Wähle eins, das nur du kennst.',
    label: 'Neues Passwort',
    hint: 'Mindestens {{min}} Zeichen',
    repeatLabel: 'Passwort wiederholen',
    submit: 'Passwort speichern',
  },
};
