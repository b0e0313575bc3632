// Machine-translated from English.
import type { Section } from '../section.interface';

export const account: Section<'ro', 'account'> = {
  title: 'Cont',
  settings: 'Setări',
  tips: {
    title: 'Sfaturi',
    source: 'De la dispecer',
    unreadCount_one: '{{count}} necitit',
    unreadCount_few: '{{count}} necitite',
    unreadCount_other: '{{count}} necitite',
    unread: 'Necitit',
    showAll: 'Arată toate sfaturile',
    emptyTitle: 'Niciun sfat deocamdată',
    emptyMessage: 'Aici apar sfaturile de la dispecer.',
    detailTitle: 'Sfat',
    acknowledge: 'Am înțeles',
    acknowledged: 'Ai confirmat sfatul pe {{time}}',
    goneTitle: 'Acest sfat nu mai este disponibil',
    goneMessage: 'Celelalte sfaturi sunt în „Cont”.',
  },
  notifications: {
    title: 'Notificări',
    subtitle: 'Curse, ture și sfaturi',
    blocked: 'Oprite din setările telefonului',
    blockedMessage:
      'Notificările Vanround sunt oprite din setările telefonului. Nu primești niciuna până nu le permiți acolo.',
    unavailable: 'Flota ta nu le-a activat',
    unavailableMessage:
      'Aplicația nu primește notificări. Cât timp e deschisă, caută curse și sfaturi noi în fiecare minut.',
    offline:
      'Fără conexiune. Modificările se aplică atunci când revine semnalul.',
    type: {
      job: { title: 'Curse', description: 'Noi, modificate sau anulate' },
      shift: { title: 'Ture', description: 'Modificate de dispecer' },
      tip: { title: 'Sfaturi', description: 'Sfaturi noi pentru scorul tău' },
    },
  },
  deletion: {
    request: 'Cere ștergerea datelor',
    confirmTitle: 'Ceri ștergerea datelor tale?',
    confirmMessage:
      '{{fleet}} primește cererea și se ocupă de ea. După ștergerea datelor, nu mai poți intra în cont.',
    confirm: 'Trimite cererea',
    sentTitle: 'Ai cerut ștergerea',
    sentMessage: 'Flota a primit cererea ta din {{date}} și se va ocupa de ea.',
    savedTitle: 'Cerere de ștergere salvată',
    savedMessage: 'Ajunge la flotă imediat ce ai semnal.',
  },
  signOut: {
    title: 'Ieși din cont pe acest telefon?',
    message: 'Ai nevoie de semnal ca să intri din nou.',
    unsent_one:
      '{{count, number}} înregistrare nu e trimisă încă. Rămâne pe telefon, ascunsă de alți șoferi, și se trimite în numele tău când e semnal.',
    unsent_few:
      '{{count, number}} înregistrări nu sunt trimise încă. Rămân pe telefon, ascunse de alți șoferi, și se trimit în numele tău când e semnal.',
    unsent_other:
      '{{count, number}} de înregistrări nu sunt trimise încă. Rămân pe telefon, ascunse de alți șoferi, și se trimit în numele tău când e semnal.',
    parked:
      'Unele înregistrări nu au putut fi trimise și nu se trimit singure. Verifică mai întâi „Trimiteri”.',
    unsubmittedReport:
      'Raportul tău de daună nu este trimis. Rămâne pe acest telefon, iar dispecerul nu îl primește.',
    allSent: 'Tot ce ai finalizat a fost trimis.',
  },
};
