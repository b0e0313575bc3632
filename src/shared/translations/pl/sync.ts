// Machine-translated from English.
import type { Section } from '../section.interface';

export const sync: Section<'pl', 'sync'> = {
  synced: 'Aktualne',
  connecting: 'Łączenie…',
  offline: 'Offline',
  pending_one: '{{count, number}} do wysłania',
  pending_few: '{{count, number}} do wysłania',
  pending_many: '{{count, number}} do wysłania',
  pending_other: '{{count, number}} do wysłania',
  needsAttention_one: '{{count}} wpis utknął. Zobacz dlaczego.',
  needsAttention_few: '{{count}} wpisy utknęły. Zobacz dlaczego.',
  needsAttention_many: '{{count}} wpisów utknęło. Zobacz dlaczego.',
  needsAttention_other: '{{count}} wpisu utknęło. Zobacz dlaczego.',
  savedOnPhone: 'Zapisane w telefonie',
  refreshFailed: 'Nie udało się odświeżyć. Sprawdź zasięg i spróbuj ponownie.',
  kind: {
    checkIn: 'Początek zmiany',
    checkOut: 'Koniec zmiany',
    incident: 'Zgłoszenie szkody',
    photo: 'Zdjęcie',
    jobChange: 'Status zlecenia',
    stopChange: 'Status punktu',
    mileage: 'Przebieg',
    tipAcknowledgement: 'Porada przeczytana',
    deletionRequest: 'Prośba o usunięcie danych',
  },
  photoKind: {
    shift_check_in: 'Zdjęcie pojazdu',
    incident: 'Zdjęcie szkody',
    proof: 'Zdjęcie paczki',
  },
  conflict: {
    shiftKept: 'Twoja zmiana i jej zdjęcia są zachowane dla dyspozytora.',
    dispatchVersionApplies: 'Aplikacja pokazuje teraz dane dyspozytora.',
  },
  uploads: {
    title: 'Wysyłka',
    lastSync: 'Synchronizacja: {{time}}',
    sendNow: 'Wyślij teraz',
    offline: 'Brak połączenia. Wysyłka ruszy sama, gdy wróci zasięg.',
    emptyTitle: 'Wszystko wysłane',
    emptyMessage: 'Nic nie czeka w tym telefonie.',
    sending: 'Wysyłanie',
    addingLocation: 'Czeka na lokalizację',
    waitingForSignal: 'Czeka na zasięg',
    waitingToRetry: 'Czeka na kolejną próbę',
    waitingForItem: 'Czeka na: {{name}}',
    waitingInLine: 'W kolejce',
    nextTry: 'Kolejna próba o {{time}}',
    lastError: 'Ostatnia próba: {{reason}}',
    notSent: 'Nie wysłano: {{reason}}',
    discardTitle: 'Odrzucić na zawsze?',
    discardMessage:
      'Dyspozytor nigdy nie dostanie tego wpisu ani jego zdjęć. Nie da się tego cofnąć.',
    discardConfirm: 'Odrzuć na zawsze',
  },
  firstSync: {
    loading: 'Wczytywanie pojazdów i zleceń…',
    failedTitle: 'Nie udało się wczytać danych',
    failedMessage:
      'Po zalogowaniu aplikacja musi raz się połączyć. Sprawdź zasięg i spróbuj ponownie.',
  },
  loadFailure: {
    sessions_unreadable: {
      title: 'Nie udało się odczytać sesji',
      message:
        'Nic nie zostało usunięte. Spróbuj ponownie lub zaloguj się od nowa, jeśli masz zasięg.',
      action: 'Zaloguj się ponownie',
    },
    store_unreadable: {
      title: 'Nie udało się otworzyć Twoich danych',
      message:
        'Nic nie zostało usunięte. Spróbuj ponownie lub zrestartuj telefon.',
      action: 'Wyloguj się',
    },
    store_corrupt: {
      title: 'Część danych jest uszkodzona',
      message:
        'Możesz pracować dalej z resztą. Uszkodzona część zostanie w telefonie i nie będzie wysłana. Powiedz o tym dyspozytorowi.',
      action: 'Kontynuuj z resztą',
    },
    store_newer: {
      title: 'Zaktualizuj aplikację',
      message:
        'Twoją pracę zapisała nowsza wersja Vanround. Dane są bezpieczne i otworzą się po aktualizacji.',
      action: 'Wyloguj się',
    },
  },
};
