// Machine-translated from English.
import type { Section } from '../section.interface';

export const account: Section<'de', 'account'> = {
  title: 'Konto',
  settings: 'Einstellungen',
  tips: {
    title: 'Tipps',
    source: 'Von deiner Dispo',
    unreadCount_one: '{{count}} neu',
    unreadCount_other: '{{count}} neu',
    unread: 'Neu',
    showAll: 'Alle Tipps zeigen',
    emptyTitle: 'Noch keine Tipps',
    emptyMessage: 'Hier erscheinen Tipps deiner Dispo.',
    detailTitle: 'Tipp',
    acknowledge: 'Verstanden',
    acknowledged: 'Von dir bestätigt am {{time}}',
    goneTitle: 'Diesen Tipp gibt es nicht mehr',
    goneMessage: 'Deine anderen Tipps stehen unter „Konto“.',
  },
  notifications: {
    title: 'Mitteilungen',
    subtitle: 'Aufträge, Schichten, Tipps',
    blocked: 'Am Handy ausgeschaltet',
    blockedMessage:
      'Mitteilungen von Vanround sind in den Einstellungen des Handys aus. Du bekommst erst welche, wenn du sie dort erlaubst.',
    unavailable: 'Von deiner Flotte nicht eingerichtet',
    unavailableMessage:
      'Diese App bekommt keine Mitteilungen. Solange sie offen ist, sucht sie jede Minute nach neuen Aufträgen und Tipps.',
    offline: 'Keine Verbindung. Änderungen gelten, sobald du wieder Netz hast.',
    type: {
      job: { title: 'Aufträge', description: 'Neu, geändert oder storniert' },
      shift: { title: 'Schichten', description: 'Änderungen der Dispo' },
      tip: { title: 'Tipps', description: 'Neue Tipps zur Scorecard' },
    },
  },
  deletion: {
    request: 'Daten löschen lassen',
    confirmTitle: 'Deine Daten löschen lassen?',
    confirmMessage:
      '{{fleet}} bekommt deinen Antrag und bearbeitet ihn. Sind deine Daten gelöscht, kannst du dich nicht mehr anmelden.',
    confirm: 'Antrag senden',
    sentTitle: 'Löschung beantragt',
    sentMessage:
      'Deine Flotte hat deinen Antrag vom {{date}} und bearbeitet ihn.',
    savedTitle: 'Löschantrag gespeichert',
    savedMessage: 'Er geht an deine Flotte, sobald du Netz hast.',
  },
  signOut: {
    title: 'Von diesem Handy abmelden?',
    message: 'Zum Anmelden brauchst du wieder Netz.',
    unsent_one:
      '{{count, number}} Eintrag ist noch nicht gesendet. Er bleibt auf diesem Handy, für andere unsichtbar, und wird in deinem Namen gesendet, sobald es Netz gibt.',
    unsent_other:
      '{{count, number}} Einträge sind noch nicht gesendet. Sie bleiben auf diesem Handy, für andere unsichtbar, und werden in deinem Namen gesendet, sobald es Netz gibt.',
    parked:
      'Manche Einträge konnten nicht gesendet werden und gehen nicht von selbst raus. Sieh zuerst unter „Uploads“ nach.',
    unsubmittedReport:
      'Deine Schadensmeldung ist nicht abgesendet. Sie bleibt auf diesem Handy, und die Dispo bekommt sie nicht.',
    allSent: 'Alles, was du abgeschlossen hast, ist gesendet.',
  },
};
