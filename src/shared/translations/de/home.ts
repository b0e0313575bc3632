// Machine-translated from English.
import type { Section } from '../section.interface';

export const home: Section<'de', 'home'> = {
  title: 'Start',
  greeting: {
    morning: 'Guten Morgen, {{name}}',
    afternoon: 'Guten Tag, {{name}}',
    evening: 'Guten Abend, {{name}}',
  },
};
