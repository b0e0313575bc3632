// Machine-translated from English.
import type { Section } from '../section.interface';

export const photo: Section<'ro', 'photo'> = {
  takePhoto: 'Fă poza',
  torch: 'Lanternă',
  checking: 'Se verifică poza…',
  retake: 'Refă poza',
  remove: 'Șterge poza',
  keepAnyway: 'Păstrează poza',
  reviewPhotos: 'Vezi pozele',
  refusedPhoto: 'Poza respinsă',
  openPhoto: '{{name}}: deschide poza',
  takeMissingPhoto: '{{name}}: lipsește poza',
  torchTurnedOn: 'Lanterna e acum aprinsă.',
  moveToLight: 'Mergi sub un felinar sau în lumina farurilor altui vehicul.',
  angle: {
    front: { title: 'Față', short: 'Față', hint: 'Încadrează fața în contur' },
    back: {
      title: 'Spate',
      short: 'Spate',
      hint: 'Ușile închise, bara în cadru',
    },
    left: {
      title: 'Partea stângă',
      short: 'Stânga',
      hint: 'Încadrează tot vehiculul în contur',
    },
    right: {
      title: 'Partea dreaptă',
      short: 'Dreapta',
      hint: 'Încadrează tot vehiculul în contur',
    },
    dashboard: {
      title: 'Bord',
      short: 'Bord',
      hint: 'Pune contactul, aprinde plafoniera',
    },
    cargo: {
      title: 'Zona de marfă',
      short: 'Marfă',
      hint: 'Deschide ambele uși',
    },
  },
  refusal: {
    dark: {
      title: 'Prea întunecată',
      advice: 'Apropie-te sau adaugă lumină și încearcă din nou.',
    },
    blurry: {
      title: 'Prea neclară',
      advice:
        'Șterge obiectivul și ține telefonul fix. Prinde în cadru o muchie sau o roată.',
    },
    small: {
      title: 'Poză prea mică',
      advice:
        'Camera are rezoluția prea mică. Încearcă din nou sau folosește alt telefon.',
    },
    unreadable: { title: 'Poza nu a ieșit', advice: 'Fă-o din nou.' },
    not_saved: {
      title: 'Poza nu s-a salvat',
      advice: 'Poate că memoria e plină. Eliberează spațiu și fă-o din nou.',
    },
  },
  failure: {
    no_camera: {
      title: 'Nu s-a găsit camera',
      message: 'Încearcă din nou sau repornește telefonul.',
    },
    camera_error: {
      title: 'Camera s-a oprit',
      message:
        'Închide alte aplicații care folosesc camera și încearcă din nou.',
    },
  },
  blocker: {
    title: 'Accesul la cameră e oprit',
    message:
      'Vanround are nevoie de cameră pentru coduri și poze. Permite accesul din setările telefonului, apoi revino.',
  },
};
