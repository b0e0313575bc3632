// Machine-translated from English.
import type { Section } from '../section.interface';

export const shift: Section<'ro', 'shift'> = {
  offShift: 'În afara turei',
  onShiftSince: 'În tură de la {{time}}',
  startAdvice: 'Scanează vehiculul și fă șase poze',
  startShift: 'Începe tura',
  endShift: 'Încheie tura',
  continueCheckIn: 'Continuă preluarea',
  draftProgress: '{{plate}} · {{taken}} din {{total}} poze',
  underReview: 'Dispecerul va verifica această tură',
  photoProgress: 'Poza {{number}} din {{total}}',
  scan: {
    title: 'Scanează codul',
    subtitle: 'Codul QR de pe vehicul',
    hint: 'Se scanează automat',
    checking: 'Se verifică vehiculul…',
    listAge: 'Lista ta de vehicule e din {{time}}',
    again: 'Scanează din nou',
  },
  review: {
    title: 'Preluare',
    retakeAdvice: 'Apasă o poză ca s-o vezi sau s-o refaci',
    photosMissing_one: 'Mai lipsește {{count}} poză',
    photosMissing_few: 'Mai lipsesc {{count}} poze',
    photosMissing_other: 'Mai lipsesc {{count}} de poze',
    startMileage: 'Kilometraj inițial (opțional)',
    tuvExpired: 'Inspecția tehnică (TÜV) a expirat. Anunță dispecerul.',
  },
  leave: {
    title: 'Ieși din preluare?',
    message: 'Tura nu a început. Pozele rămân valabile o oră de la scanare.',
  },
  checkOut: {
    title: 'Predare',
    subtitle: 'Predă vehiculul',
    started: 'Început',
    duration: 'Durata turei',
    durationValue: '{{hours}} h {{minutes}} min',
    startMileage: 'Kilometraj inițial',
    endMileage: 'Kilometraj final (opțional)',
    notes: 'Note (opțional)',
    notesPlaceholder: 'Ce ar trebui să știe dispecerul',
    saved: 'Tură încheiată',
  },
};
