// Machine-translated from English.
import type { Section } from '../section.interface';

export const shift: Section<'de', 'shift'> = {
  offShift: 'Keine Schicht',
  onShiftSince: 'Schicht seit {{time}}',
  startAdvice: 'Fahrzeug scannen, sechs Fotos machen',
  startShift: 'Schicht starten',
  endShift: 'Schicht beenden',
  continueCheckIn: 'Check-in fortsetzen',
  draftProgress: '{{plate}} · {{taken}} von {{total}} Fotos',
  underReview: 'Die Dispo prüft diese Schicht',
  photoProgress: 'Foto {{number}} von {{total}}',
  scan: {
    title: 'Fahrzeug scannen',
    subtitle: 'Auf den QR-Code richten',
    hint: 'Scannt von selbst',
    checking: 'Fahrzeug wird geprüft…',
    listAge: 'Stand deiner Fahrzeugliste: {{time}}',
    again: 'Neu scannen',
  },
  review: {
    title: 'Check-in',
    retakeAdvice: 'Foto antippen: ansehen oder ersetzen',
    photosMissing_one: '{{count}} Foto fehlt noch',
    photosMissing_other: '{{count}} Fotos fehlen noch',
    startMileage: 'km-Stand bei Beginn (optional)',
    tuvExpired: 'Der TÜV ist abgelaufen. Sag deiner Dispo Bescheid.',
  },
  leave: {
    title: 'Check-in verlassen?',
    message:
      'Deine Schicht hat noch nicht begonnen. Die Fotos gelten bis eine Stunde nach dem Scan.',
  },
  checkOut: {
    title: 'Check-out',
    subtitle: 'Fahrzeug zurückgeben',
    started: 'Beginn',
    duration: 'Dauer',
    durationValue: '{{hours}} Std. {{minutes}} Min.',
    startMileage: 'km-Stand bei Beginn',
    endMileage: 'km-Stand am Ende (optional)',
    notes: 'Notizen (optional)',
    notesPlaceholder: 'Was die Dispo wissen sollte',
    saved: 'Schicht beendet',
  },
};
