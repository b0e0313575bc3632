// Machine-translated from English.
import type { Section } from '../section.interface';

export const sync: Section<'de', 'sync'> = {
  synced: 'Aktuell',
  connecting: 'Verbinden…',
  offline: 'Offline',
  pending_one: '{{count, number}} ausstehend',
  pending_other: '{{count, number}} ausstehend',
  needsAttention_one: '{{count}} hängt fest. Tippe für den Grund.',
  needsAttention_other: '{{count}} hängen fest. Tippe für den Grund.',
  savedOnPhone: 'Auf dem Handy gespeichert',
  refreshFailed: 'Nicht aktualisiert. Prüfe dein Netz und versuch es noch mal.',
  kind: {
    checkIn: 'Schichtbeginn',
    checkOut: 'Schichtende',
    incident: 'Schadenmeldung',
    photo: 'Foto',
    jobChange: 'Auftragsstatus',
    stopChange: 'Stopp-Status',
    mileage: 'km-Stand',
    tipAcknowledgement: 'Tipp gelesen',
    deletionRequest: 'Löschantrag',
  },
  photoKind: {
    shift_check_in: 'Check-in-Foto',
    incident: 'Schadenfoto',
    proof: 'Zustellfoto',
  },
  conflict: {
    shiftKept: 'Deine Schicht und ihre Fotos bleiben für die Dispo erhalten.',
    dispatchVersionApplies: 'Die App zeigt jetzt den Stand der Dispo.',
  },
  uploads: {
    title: 'Uploads',
    lastSync: 'Letzter Abgleich: {{time}}',
    sendNow: 'Jetzt senden',
    offline:
      'Keine Verbindung. Das Senden startet von selbst, sobald du Netz hast.',
    emptyTitle: 'Alles gesendet',
    emptyMessage: 'Auf diesem Handy wartet nichts.',
    sending: 'Wird gesendet',
    addingLocation: 'Wartet auf Standort',
    waitingForSignal: 'Wartet auf Netz',
    waitingToRetry: 'Neuer Versuch folgt',
    waitingForItem: 'Folgt nach: {{name}}',
    waitingInLine: 'Gleich an der Reihe',
    nextTry: 'Nächster Versuch um {{time}}',
    lastError: 'Letzter Versuch: {{reason}}',
    notSent: 'Nicht gesendet: {{reason}}',
    discardTitle: 'Endgültig verwerfen?',
    discardMessage:
      'Die Dispo bekommt weder diesen Eintrag noch Fotos dazu. Das lässt sich nicht rückgängig machen.',
    discardConfirm: 'Endgültig verwerfen',
  },
  firstSync: {
    loading: 'Fahrzeuge und Aufträge werden geladen…',
    failedTitle: 'Deine Daten wurden nicht geladen',
    failedMessage:
      'Nach dem Anmelden braucht die App einmal Netz. Prüfe dein Netz und versuch es noch mal.',
  },
  loadFailure: {
    sessions_unreadable: {
      title: 'Deine Anmeldung ist nicht lesbar',
      message:
        'Nichts wurde gelöscht. Versuch es noch mal, oder melde dich neu an, wenn du Netz hast.',
      action: 'Neu anmelden',
    },
    store_unreadable: {
      title: 'Deine Daten lassen sich nicht öffnen',
      message:
        'Nichts wurde gelöscht. Versuch es noch mal oder starte das Handy neu.',
      action: 'Abmelden',
    },
    store_corrupt: {
      title: 'Einige Daten sind beschädigt',
      message:
        'Mit dem Rest kannst du weiterarbeiten. Der beschädigte Teil bleibt auf diesem Handy und wird nicht gesendet. Sag bitte deiner Dispo Bescheid.',
      action: 'Mit dem Rest weiter',
    },
    store_newer: {
      title: 'Bitte aktualisiere die App',
      message:
        'Deine Arbeit wurde mit einer neueren Version von Vanround gespeichert. Sie ist sicher und nach dem Update wieder da.',
      action: 'Abmelden',
    },
  },
};
