// Machine-translated from English.
import type { Section } from '../section.interface';

export const sync: Section<'ro', 'sync'> = {
  synced: 'La zi',
  connecting: 'Conectare…',
  offline: 'Offline',
  pending_one: '{{count, number}} de trimis',
  pending_few: '{{count, number}} de trimis',
  pending_other: '{{count, number}} de trimis',
  needsAttention_one: '{{count}} nu s-a putut trimite. Vezi de ce.',
  needsAttention_few: '{{count}} nu s-au putut trimite. Vezi de ce.',
  needsAttention_other: '{{count}} nu s-au putut trimite. Vezi de ce.',
  savedOnPhone: 'Salvat pe telefon',
  refreshFailed:
    'Nu s-a putut actualiza. Verifică semnalul și încearcă din nou.',
  kind: {
    checkIn: 'Început de tură',
    checkOut: 'Sfârșit de tură',
    incident: 'Raport de daună',
    photo: 'Poză',
    jobChange: 'Starea cursei',
    stopChange: 'Starea opririi',
    mileage: 'Kilometraj',
    tipAcknowledgement: 'Sfat citit',
    deletionRequest: 'Cerere de ștergere a datelor',
  },
  photoKind: {
    shift_check_in: 'Poză la preluare',
    incident: 'Poza daunei',
    proof: 'Poza livrării',
  },
  conflict: {
    shiftKept: 'Tura și pozele ei sunt păstrate pentru dispecer.',
    dispatchVersionApplies: 'Aplicația arată acum datele dispecerului.',
  },
  uploads: {
    title: 'Trimiteri',
    lastSync: 'Sincronizat: {{time}}',
    sendNow: 'Trimite acum',
    offline:
      'Fără conexiune. Trimiterea pornește automat când revine semnalul.',
    emptyTitle: 'Totul e trimis',
    emptyMessage: 'Nimic nu așteaptă pe acest telefon.',
    sending: 'Se trimite',
    addingLocation: 'Așteaptă locația',
    waitingForSignal: 'Așteaptă semnal',
    waitingToRetry: 'Se va reîncerca',
    waitingForItem: 'Urmează după: {{name}}',
    waitingInLine: 'Își așteaptă rândul',
    nextTry: 'Următoarea încercare la {{time}}',
    lastError: 'Ultima încercare: {{reason}}',
    notSent: 'Netrimis: {{reason}}',
    discardTitle: 'Ștergi definitiv?',
    discardMessage:
      'Dispecerul nu va primi nici înregistrarea, nici pozele ei. Nu le mai poți recupera.',
    discardConfirm: 'Șterge definitiv',
  },
  firstSync: {
    loading: 'Se încarcă vehiculele și cursele…',
    failedTitle: 'Datele tale nu s-au încărcat',
    failedMessage:
      'După ce intri în cont, aplicația are nevoie o dată de semnal. Verifică semnalul și încearcă din nou.',
  },
  loadFailure: {
    sessions_unreadable: {
      title: 'Sesiunea ta nu a putut fi citită',
      message:
        'Nu s-a șters nimic. Încearcă din nou sau intră iar în cont, dacă ai semnal.',
      action: 'Intră din nou în cont',
    },
    store_unreadable: {
      title: 'Datele salvate nu s-au putut deschide',
      message: 'Nu s-a șters nimic. Încearcă din nou sau repornește telefonul.',
      action: 'Ieși din cont',
    },
    store_corrupt: {
      title: 'Unele date sunt deteriorate',
      message:
        'Poți continua cu restul. Partea deteriorată rămâne pe telefon și nu se trimite, așa că anunță dispecerul.',
      action: 'Continuă cu restul',
    },
    store_newer: {
      title: 'Actualizează aplicația',
      message:
        'Datele tale au fost salvate de o versiune Vanround mai nouă. Sunt în siguranță și se deschid după actualizare.',
      action: 'Ieși din cont',
    },
  },
};
