// Machine-translated from English.
import type { Section } from '../section.interface';

export const vehicle: Section<'de', 'vehicle'> = {
  title: 'Fahrzeuge',
  assignedCount_one: '{{count}} zugeteilt',
  assignedCount_other: '{{count}} zugeteilt',
  emptyTitle: 'Dir ist kein Fahrzeug zugeteilt',
  emptyMessage: 'Bitte deine Dispo um eins.',
  detailTitle: 'Fahrzeug',
  goneMessage: 'Frag deine Dispo, wenn du es noch brauchst.',
  outOfService: 'Außer Betrieb',
  tuv: {
    valid: 'TÜV {{month}}',
    expiring_one: 'TÜV in {{count}} Tag',
    expiring_other: 'TÜV in {{count}} Tagen',
    lastDay: 'TÜV endet heute',
    expired: 'TÜV abgelaufen',
    validUntil: 'TÜV gültig bis',
  },
  reminder: {
    title: 'Wartung',
    none: 'Keine Wartung fällig',
    dueInKm: 'in {{km, number}}\u00a0km',
    dueNow: 'jetzt fällig',
    dueOnDate: 'am {{date}}',
    overdueByKm: 'seit {{km, number}}\u00a0km fällig',
    overdueSinceDate: 'seit {{date}} fällig',
    eitherLimit: '{{first}} oder {{second}}',
    summary: '{{kind}} {{due}}',
    status: {
      overdue: 'Überfällig',
      upcoming: 'Bald fällig',
      scheduled: 'Später',
    },
  },
  mileage: {
    current: 'km-Stand',
    history: 'Bisherige km-Stände',
    noHistory: 'Noch keine Einträge. Tippe auf „km-Stand eintragen“.',
    update: 'km-Stand eintragen',
    field: 'Stand laut Tacho',
    save: 'km-Stand speichern',
    saved: 'km-Stand gespeichert',
    unsent: 'Nicht gesendet',
    leaveTitle: 'km-Stand verwerfen?',
    leaveMessage: 'Er ist nicht gespeichert.',
    source: {
      manual: 'Eingetragen',
      check_in: 'Schichtbeginn',
      check_out: 'Schichtende',
    },
  },
};
