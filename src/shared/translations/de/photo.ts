// Machine-translated from English.
import type { Section } from '../section.interface';

export const photo: Section<'de', 'photo'> = {
  takePhoto: 'Foto aufnehmen',
  torch: 'Lampe',
  checking: 'Foto wird geprüft…',
  retake: 'Neu aufnehmen',
  remove: 'Foto entfernen',
  keepAnyway: 'Foto behalten',
  reviewPhotos: 'Fotos ansehen',
  refusedPhoto: 'Das abgelehnte Foto',
  openPhoto: '{{name}}: Foto öffnen',
  takeMissingPhoto: '{{name}}: Foto fehlt',
  torchTurnedOn: 'Die Lampe ist jetzt an.',
  moveToLight:
    'Nutze eine Laterne oder die Scheinwerfer eines anderen Fahrzeugs.',
  angle: {
    front: {
      title: 'Vorne',
      short: 'Vorne',
      hint: 'Front in den Umriss bringen',
    },
    back: {
      title: 'Hinten',
      short: 'Hinten',
      hint: 'Türen zu, Stoßstange im Bild',
    },
    left: {
      title: 'Linke Seite',
      short: 'Links',
      hint: 'Ganzes Fahrzeug in den Umriss',
    },
    right: {
      title: 'Rechte Seite',
      short: 'Rechts',
      hint: 'Ganzes Fahrzeug in den Umriss',
    },
    dashboard: {
      title: 'Cockpit',
      short: 'Cockpit',
      hint: 'Zündung und Innenlicht an',
    },
    cargo: { title: 'Laderaum', short: 'Laderaum', hint: 'Beide Türen öffnen' },
  },
  refusal: {
    dark: {
      title: 'Zu dunkel',
      advice: 'Geh näher ran oder sorge für mehr Licht.',
    },
    blurry: {
      title: 'Zu unscharf',
      advice:
        'Wisch die Linse ab und halte still. Nimm eine Kante oder ein Rad mit ins Bild.',
    },
    small: {
      title: 'Foto zu klein',
      advice:
        'Die Auflösung der Kamera ist zu gering. Versuch es noch mal oder nimm ein anderes Handy.',
    },
    unreadable: {
      title: 'Das Foto ist nichts geworden',
      advice: 'Bitte nimm es neu auf.',
    },
    not_saved: {
      title: 'Foto nicht gespeichert',
      advice:
        'Vielleicht ist der Speicher voll. Schaffe Platz und nimm es neu auf.',
    },
  },
  failure: {
    no_camera: {
      title: 'Keine Kamera gefunden',
      message: 'Versuch es noch mal oder starte das Handy neu.',
    },
    camera_error: {
      title: 'Die Kamera ist ausgefallen',
      message:
        'Schließe andere Apps, die die Kamera nutzen, und versuch es noch mal.',
    },
  },
  blocker: {
    title: 'Kein Zugriff auf die Kamera',
    message:
      'Vanround braucht die Kamera für Codes und Fotos. Erlaube sie in den Einstellungen des Handys und komm dann zurück.',
  },
};
