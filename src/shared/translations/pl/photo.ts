// Machine-translated from English.
import type { Section } from '../section.interface';

export const photo: Section<'pl', 'photo'> = {
  takePhoto: 'Zrób zdjęcie',
  torch: 'Latarka',
  checking: 'Sprawdzanie zdjęcia…',
  retake: 'Zrób ponownie',
  remove: 'Usuń zdjęcie',
  keepAnyway: 'Zachowaj to zdjęcie',
  reviewPhotos: 'Przejrzyj zdjęcia',
  refusedPhoto: 'Odrzucone zdjęcie',
  openPhoto: '{{name}}: otwórz zdjęcie',
  takeMissingPhoto: '{{name}}: brak zdjęcia',
  torchTurnedOn: 'Latarka jest już włączona.',
  moveToLight: 'Stań pod latarnią lub w światłach innego pojazdu.',
  angle: {
    front: { title: 'Przód', short: 'Przód', hint: 'Zmieść przód w obrysie' },
    back: {
      title: 'Tył',
      short: 'Tył',
      hint: 'Drzwi zamknięte, zderzak w kadrze',
    },
    left: {
      title: 'Lewy bok',
      short: 'Lewy bok',
      hint: 'Zmieść cały pojazd w obrysie',
    },
    right: {
      title: 'Prawy bok',
      short: 'Prawy bok',
      hint: 'Zmieść cały pojazd w obrysie',
    },
    dashboard: {
      title: 'Kokpit',
      short: 'Kokpit',
      hint: 'Włącz zapłon i światło w kabinie',
    },
    cargo: {
      title: 'Ładownia',
      short: 'Ładownia',
      hint: 'Otwórz oba skrzydła drzwi',
    },
  },
  refusal: {
    dark: {
      title: 'Za ciemne',
      advice: 'Podejdź bliżej lub doświetl i spróbuj ponownie.',
    },
    blurry: {
      title: 'Nieostre',
      advice:
        'Przetrzyj obiektyw i nie ruszaj telefonem. Złap w kadrze krawędź lub koło.',
    },
    small: {
      title: 'Za małe zdjęcie',
      advice:
        'Aparat ma za niską rozdzielczość. Spróbuj ponownie lub użyj innego telefonu.',
    },
    unreadable: { title: 'Zdjęcie nie wyszło', advice: 'Zrób je ponownie.' },
    not_saved: {
      title: 'Nie zapisano zdjęcia',
      advice:
        'Pamięć telefonu może być pełna. Zwolnij miejsce i zrób je ponownie.',
    },
  },
  failure: {
    no_camera: {
      title: 'Nie znaleziono aparatu',
      message: 'Spróbuj ponownie lub zrestartuj telefon.',
    },
    camera_error: {
      title: 'Aparat przestał działać',
      message: 'Zamknij inne aplikacje, które go używają, i spróbuj ponownie.',
    },
  },
  blocker: {
    title: 'Brak dostępu do aparatu',
    message:
      'Vanround potrzebuje aparatu do kodów i zdjęć. Zezwól na dostęp w ustawieniach telefonu i wróć tutaj.',
  },
};
