// Machine-translated from English.
import type { Section } from '../section.interface';

export const common: Section<'ro', 'common'> = {
  appName: 'Vanround',
  back: 'Înapoi',
  cancel: 'Anulează',
  close: 'Închide',
  discard: 'Șterge',
  done: 'Gata',
  loading: 'Se încarcă…',
  next: 'Înainte',
  ok: 'OK',
  refresh: 'Actualizează',
  tryAgain: 'Încearcă din nou',
  openSettings: 'Deschide setările',
  language: 'Limbă',
  phoneLanguage: 'La fel ca telefonul',
  callDispatch: 'Sună dispecerul',
  callFailed:
    'Acest telefon nu poate suna. Formează {{phoneNumber}} de pe altul.',
  saveFailed:
    'Nu s-a salvat. Poate că memoria e plină. Eliberează spațiu și încearcă din nou.',
  noteLength: 'Caractere: {{length, number}} din {{max, number}}',
  noteTooLong:
    'Prea multe caractere: {{length, number}} din {{max, number}}. Scurtează textul.',
  draft: { keep: 'Păstrează pe mai târziu', stay: 'Rămâi aici' },
  crash: {
    title: 'Ceva nu a mers bine',
    message: 'Tot ce ai salvat e în siguranță și va fi trimis.',
    action: 'Înapoi la Acasă',
  },
};
