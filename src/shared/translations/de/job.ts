// Machine-translated from English.
import type { Section } from '../section.interface';

export const job: Section<'de', 'job'> = {
  title: 'Aufträge',
  subtitle: 'Heute und demnächst',
  todayCount_one: '{{count}} Auftrag heute',
  todayCount_other: '{{count}} Aufträge heute',
  upcomingCount_one: '{{count}} demnächst',
  upcomingCount_other: '{{count}} demnächst',
  nothingPlanned: 'Noch nichts geplant',
  firstWindow: 'Der erste: {{window}}',
  stopCount_one: '{{count}} Stopp',
  stopCount_other: '{{count}} Stopps',
  progress_one: '{{finished}} von {{count}} Stopp erledigt',
  progress_other: '{{finished}} von {{count}} Stopps erledigt',
  offline:
    'Keine Verbindung. Deine Arbeit ist gespeichert und wird später gesendet.',
  period: { today: 'Heute', upcoming: 'Demnächst', overdue: 'Überfällig' },
  status: {
    assigned: 'Zugeteilt',
    in_progress: 'Läuft',
    completed: 'Erledigt',
    cancelled: 'Storniert',
  },
  list: {
    filter: 'Nach Status filtern',
    all: 'Alle',
    emptyTitle: 'Noch keine Aufträge',
    emptyMessage: 'Hier erscheinen Aufträge, sobald deine Dispo sie zuteilt.',
    noMatchTitle: 'Keine Aufträge mit diesem Status',
    noMatchMessage: 'Tippe auf „Alle“, um die anderen zu sehen.',
  },
  detail: {
    title: 'Auftrag',
    reference: 'Kundenreferenz',
    notes: 'Hinweise der Dispo',
    stops: 'Stopps',
    start: 'Auftrag starten',
    complete: 'Auftrag abschließen',
    completed: 'Auftrag erledigt',
    openStops_one: '{{count}} Stopp ist noch offen',
    openStops_other: '{{count}} Stopps sind noch offen',
    goneTitle: 'Dieser Auftrag ist nicht mehr auf deiner Liste',
    goneMessage:
      'Vielleicht hat die Dispo ihn neu vergeben. Was du erfasst hast, geht trotzdem an die Dispo.',
  },
  stop: {
    title: 'Stopp',
    position: 'Stopp {{number}} von {{total}}',
    navigate: 'Navigieren',
    navigateFailed: 'Auf diesem Handy ließ sich keine Karten-App öffnen.',
    startJobFirst: 'Starte den Auftrag, bevor du diesen Stopp erfasst.',
    cancelled:
      'Die Dispo hat den Auftrag storniert. Was du erfasst hast, geht trotzdem an sie.',
    goneTitle: 'Dieser Stopp ist nicht mehr auf deiner Liste',
    goneMessage:
      'Die Dispo hat ihn entfernt oder den Auftrag neu vergeben. Was du erfasst hast, geht trotzdem an sie.',
    failTitle: 'Warum nicht zugestellt?',
    failConfirm: 'Als erfolglos melden',
    reason: 'Grund',
    saved: {
      delivered: 'Als zugestellt gespeichert',
      failed: 'Als erfolglos gespeichert',
    },
    status: {
      pending: 'Offen',
      arrived: 'Angekommen',
      delivered: 'Zugestellt',
      failed: 'Erfolglos',
    },
    failReason: {
      nobody_home: 'Niemand da',
      refused: 'Verweigert',
      wrong_address: 'Falsche Adresse',
      no_access: 'Kein Zugang',
      damaged: 'Beschädigt',
      other: 'Sonstiges',
    },
  },
  proof: {
    title: 'Zustellnachweis',
    kind: { photo: 'Foto', signature: 'Unterschrift', barcode: 'Barcode' },
    add: {
      photo: 'Foto hinzufügen',
      signature: 'Unterschrift hinzufügen',
      barcode: 'Barcode hinzufügen',
    },
    remove: {
      photo: 'Foto entfernen',
      signature: 'Unterschrift entfernen',
      barcode: 'Barcode entfernen',
    },
    removeTitle: 'Nachweis entfernen?',
    removeConfirm: 'Entfernen',
    keep: 'Behalten',
    photoHint: 'Zeig das Paket und den Ablageort',
    scanTitle: 'Paket scannen',
    scanSubtitle: 'Auf den Barcode richten',
    refusal: {
      too_many_proofs:
        'Mehr Nachweise sind bei diesem Stopp nicht möglich. Entferne erst einen.',
      signature_too_short: 'Bitte zuerst im Feld unterschreiben',
      signature_too_large:
        'Die Unterschrift hat zu viele Linien. Bitte löschen und neu unterschreiben.',
      not_saved: 'Code nicht gespeichert',
      barcode_invalid: 'Dieser Code ist leer oder zu lang',
      barcode_repeated: 'Dieser Code ist schon erfasst',
    },
    barcodeAdvice:
      'Scanne einen anderen Code, oder nimm ein Foto oder eine Unterschrift.',
  },
  signature: {
    prompt: 'Bitte im Feld unterschreiben lassen',
    clear: 'Löschen',
    save: 'Speichern',
    leaveTitle: 'Unterschrift verwerfen?',
    leaveMessage: 'Sie ist nicht gespeichert.',
  },
};
