// Machine-translated from English.
import type { Section } from '../section.interface';

export const common: Section<'de', 'common'> = {
  appName: 'Vanround',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  discard: 'Verwerfen',
  done: 'Fertig',
  loading: 'Wird geladen…',
  next: 'Weiter',
  ok: 'OK',
  refresh: 'Aktualisieren',
  tryAgain: 'Noch mal versuchen',
  openSettings: 'Einstellungen öffnen',
  language: 'Sprache',
  phoneLanguage: 'Wie das Handy',
  callDispatch: 'Dispo anrufen',
  callFailed:
    'Dieses Handy kann nicht anrufen. Wähle {{phoneNumber}} auf einem anderen.',
  saveFailed:
    'Nicht gespeichert. Vielleicht ist der Speicher voll. Schaffe Platz und versuch es noch mal.',
  noteLength: '{{length, number}} von {{max, number}} Zeichen',
  noteTooLong:
    'Zu lang: {{length, number}} von {{max, number}} Zeichen. Bitte kürze den Text.',
  draft: { keep: 'Für später behalten', stay: 'Hier bleiben' },
  crash: {
    title: 'Das hat nicht geklappt',
    message: 'Alles Gespeicherte ist sicher und wird trotzdem gesendet.',
    action: 'Zur Startseite',
  },
};
