// Machine-translated from English.
import type { Section } from '../section.interface';

export const shift: Section<'pl', 'shift'> = {
  offShift: 'Poza zmianą',
  onShiftSince: 'Na zmianie od {{time}}',
  startAdvice: 'Zeskanuj pojazd i zrób sześć zdjęć',
  startShift: 'Zacznij zmianę',
  endShift: 'Zakończ zmianę',
  continueCheckIn: 'Dokończ odbiór',
  draftProgress: '{{plate}} · {{taken}} z {{total}} zdjęć',
  underReview: 'Dyspozytor sprawdzi tę zmianę',
  photoProgress: 'Zdjęcie {{number}} z {{total}}',
  scan: {
    title: 'Zeskanuj pojazd',
    subtitle: 'Wyceluj w kod QR',
    hint: 'Skanuje się samo',
    checking: 'Sprawdzanie pojazdu…',
    listAge: 'Lista pojazdów z {{time}}',
    again: 'Skanuj ponownie',
  },
  review: {
    title: 'Odbiór pojazdu',
    retakeAdvice: 'Dotknij zdjęcia: podgląd lub powtórka',
    photosMissing_one: 'Brakuje jeszcze {{count}} zdjęcia',
    photosMissing_few: 'Brakuje jeszcze {{count}} zdjęć',
    photosMissing_many: 'Brakuje jeszcze {{count}} zdjęć',
    photosMissing_other: 'Brakuje jeszcze {{count}} zdjęcia',
    startMileage: 'Przebieg początkowy (opcjonalnie)',
    tuvExpired: 'Przegląd (TÜV) jest nieważny. Powiedz o tym dyspozytorowi.',
  },
  leave: {
    title: 'Przerwać odbiór pojazdu?',
    message:
      'Zmiana jeszcze się nie zaczęła. Zdjęcia są ważne przez godzinę od skanowania.',
  },
  checkOut: {
    title: 'Zwrot pojazdu',
    subtitle: 'Koniec zmiany',
    started: 'Początek',
    duration: 'Czas zmiany',
    durationValue: '{{hours}} godz. {{minutes}} min',
    startMileage: 'Przebieg początkowy',
    endMileage: 'Przebieg końcowy (opcjonalnie)',
    notes: 'Uwagi (opcjonalnie)',
    notesPlaceholder: 'Co powinien wiedzieć dyspozytor',
    saved: 'Zmiana zakończona',
  },
};
