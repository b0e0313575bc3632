// Machine-translated from English.
import type { Section } from '../section.interface';

export const common: Section<'pl', 'common'> = {
  appName: 'Vanround',
  back: 'Wstecz',
  cancel: 'Anuluj',
  close: 'Zamknij',
  discard: 'Odrzuć',
  done: 'Gotowe',
  loading: 'Wczytywanie…',
  next: 'Dalej',
  ok: 'OK',
  refresh: 'Odśwież',
  tryAgain: 'Spróbuj ponownie',
  openSettings: 'Otwórz ustawienia',
  language: 'Język',
  phoneLanguage: 'Jak w telefonie',
  callDispatch: 'Zadzwoń do dyspozytora',
  callFailed: 'Ten telefon nie może dzwonić. Wybierz {{phoneNumber}} na innym.',
  saveFailed:
    'Nie zapisano. Pamięć telefonu może być pełna. Zwolnij miejsce i spróbuj ponownie.',
  noteLength: '{{length, number}} z {{max, number}} znaków',
  noteTooLong:
    'Za długo: {{length, number}} z {{max, number}} znaków. Skróć tekst.',
  draft: { keep: 'Zachowaj na później', stay: 'Zostań tutaj' },
  crash: {
    title: 'Coś poszło nie tak',
    message: 'Wszystko, co zapisano, jest bezpieczne i zostanie wysłane.',
    action: 'Wróć na start',
  },
};
