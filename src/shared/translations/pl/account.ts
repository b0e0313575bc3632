// Machine-translated from English.
import type { Section } from '../section.interface';

export const account: Section<'pl', 'account'> = {
  title: 'Konto',
  settings: 'Ustawienia',
  tips: {
    title: 'Porady',
    source: 'Od dyspozytora',
    unreadCount_one: '{{count}} nowa',
    unreadCount_few: '{{count}} nowe',
    unreadCount_many: '{{count}} nowych',
    unreadCount_other: '{{count}} nowej',
    unread: 'Nowa',
    showAll: 'Pokaż wszystkie porady',
    emptyTitle: 'Na razie brak porad',
    emptyMessage: 'Tu pojawią się porady od dyspozytora.',
    detailTitle: 'Porada',
    acknowledge: 'Rozumiem',
    acknowledged: 'Porada potwierdzona {{time}}',
    goneTitle: 'Tej porady już nie ma',
    goneMessage: 'Pozostałe porady są w zakładce „Konto”.',
  },
  notifications: {
    title: 'Powiadomienia',
    subtitle: 'Zlecenia, zmiany i porady',
    blocked: 'Wyłączone w telefonie',
    blockedMessage:
      'Powiadomienia Vanround są wyłączone w ustawieniach telefonu. Włącz je tam, aby je dostawać.',
    unavailable: 'Twoja flota ich nie włączyła',
    unavailableMessage:
      'Ta aplikacja nie dostaje powiadomień. Gdy jest otwarta, co minutę sprawdza nowe zlecenia i porady.',
    offline: 'Brak połączenia. Ustawienia zadziałają, gdy wróci zasięg.',
    type: {
      job: { title: 'Zlecenia', description: 'Nowe, zmienione lub anulowane' },
      shift: { title: 'Zmiany', description: 'Decyzje dyspozytora' },
      tip: { title: 'Porady', description: 'Nowe porady do Twoich wyników' },
    },
  },
  deletion: {
    request: 'Poproś o usunięcie danych',
    confirmTitle: 'Poprosić o usunięcie danych?',
    confirmMessage:
      '{{fleet}} dostanie Twoją prośbę i ją rozpatrzy. Po usunięciu danych już się nie zalogujesz.',
    confirm: 'Wyślij prośbę',
    sentTitle: 'Prośba o usunięcie wysłana',
    sentMessage: 'Flota ma Twoją prośbę z {{date}} i ją rozpatrzy.',
    savedTitle: 'Prośba o usunięcie zapisana',
    savedMessage: 'Trafi do floty, gdy tylko będzie zasięg.',
  },
  signOut: {
    title: 'Wylogować się z tego telefonu?',
    message: 'Do ponownego logowania potrzebny jest zasięg.',
    unsent_one:
      '{{count, number}} wpis czeka na wysłanie. Zostanie w telefonie, ukryty przed innymi, i wyśle się w Twoim imieniu, gdy będzie zasięg.',
    unsent_few:
      '{{count, number}} wpisy czekają na wysłanie. Zostaną w telefonie, ukryte przed innymi, i wyślą się w Twoim imieniu, gdy będzie zasięg.',
    unsent_many:
      '{{count, number}} wpisów czeka na wysłanie. Zostaną w telefonie, ukryte przed innymi, i wyślą się w Twoim imieniu, gdy będzie zasięg.',
    unsent_other:
      '{{count, number}} wpisu czeka na wysłanie. Dane zostaną w telefonie, ukryte przed innymi, i wyślą się w Twoim imieniu, gdy będzie zasięg.',
    parked:
      'Niektórych wpisów nie udało się wysłać i nie wyślą się same. Najpierw sprawdź „Wysyłkę”.',
    unsubmittedReport:
      'Twoje zgłoszenie szkody nie jest wysłane. Zostanie w tym telefonie i dyspozytor go nie dostanie.',
    allSent: 'Wszystkie zatwierdzone wpisy są wysłane.',
  },
};
