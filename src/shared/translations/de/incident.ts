// Machine-translated from English.
import type { Section } from '../section.interface';

export const incident: Section<'de', 'incident'> = {
  reportDamage: 'Schaden melden',
  step: 'Schritt {{number}} von 4',
  chooseVehicle: 'Welches Fahrzeug?',
  changeVehicle: 'Wechseln',
  chooseType: 'Was ist passiert?',
  callEmergency: 'Verletzte? Ruf {{phoneNumber}} an',
  photoNumber: 'Foto {{number}}',
  photoNumberOfMax: 'Foto {{number}} von max. {{max}}',
  addPhoto: 'Neues Foto',
  photoRequired: 'Mach mindestens ein Foto',
  description: 'Beschreibung (optional)',
  descriptionPlaceholder: 'Was ist passiert, und wo am Fahrzeug?',
  locationNotice: 'Dein Standort wird nur einmal erfasst: beim Absenden.',
  locationDenied:
    'Der Standort ist für Vanround aus. Die Meldung geht ohne ihn raus.',
  submit: 'Meldung absenden',
  noVehicle: {
    title: 'Dir ist kein Fahrzeug zugeteilt',
    message: 'Bitte deine Dispo um eins, oder melde den Schaden per Anruf.',
  },
  type: {
    collision: 'Unfall',
    scratch_dent: 'Kratzer oder Delle',
    glass: 'Glas',
    tyre: 'Reifen',
    mechanical: 'Technik',
    theft_vandalism: 'Diebstahl oder Vandalismus',
    other: 'Sonstiges',
  },
  state: {
    queued: 'Nicht gesendet',
    submitted: 'Gesendet',
    acknowledged: 'Von Dispo gesehen',
  },
  prompt: {
    damage: {
      title: 'Der Schaden',
      hint: 'Zeig den Schaden und die Teile daneben',
    },
    overview: { title: 'Mit Abstand', hint: 'Zeig, wo am Fahrzeug er ist' },
    otherVehicle: {
      title: 'Anderes Fahrzeug',
      hint: 'Zeig es ganz, mit seinem Schaden',
    },
    otherPlate: {
      title: 'Sein Kennzeichen',
      hint: 'So nah, dass man es lesen kann',
    },
    scene: {
      title: 'Der Unfallort',
      hint: 'Zeig Straße, Schilder und beide Fahrzeuge',
    },
    more: {
      title: 'Noch etwas?',
      hint: 'Mach mehr Fotos oder tippe auf „Weiter“',
    },
  },
  draft: {
    continue: 'Meldung fortsetzen',
    notSubmitted: 'Entwurf',
    resumeTitle: 'Eine Meldung ist noch nicht fertig',
    startOver: 'Verwerfen und neu starten',
    leaveTitle: 'Meldung verlassen?',
    leaveMessage: 'Die Dispo bekommt sie erst, wenn du sie absendest.',
  },
  status: {
    saved: 'Meldung gespeichert',
    sent: 'Meldung gesendet',
    locating: 'Standort wird gesucht…',
    locationAdded: 'Standort erfasst',
    locationUnavailable: 'Standort nicht verfügbar',
    accuracy: '± {{metres, number}} m',
    dispatchNotified: 'Dispo informiert',
    photos: 'Fotos',
    photosSent: '{{sent}} von {{total}} gesendet',
    notYet: 'Noch nicht',
    description: 'Deine Beschreibung',
    waitingForSignal:
      'Keine Verbindung. Der Rest wird gesendet, sobald du Netz hast.',
    parkedTitle: 'Ein Teil der Meldung hängt fest',
    parkedMessage: 'Den Grund siehst du unter „Uploads“',
    missingTitle: 'Diese Meldung ist nicht mehr auf dem Handy',
    missingMessage: 'Frag deine Dispo, wenn du sie brauchst.',
  },
  list: {
    title: 'Deine Meldungen',
    emptyTitle: 'Keine aktuellen Meldungen',
    emptyMessage: 'Hier erscheinen Schäden, die du meldest.',
  },
  knownDamage: {
    none: 'Keine bekannten Schäden',
    count_one: '{{count}} bekannter Schaden',
    count_other: '{{count}} bekannte Schäden',
    advice: 'Fällt dir etwas auf? Melde es vor der Fahrt.',
    reportNew: 'Neuen Schaden melden',
  },
};
