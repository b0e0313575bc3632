// Machine-translated from English.
import type { Section } from '../section.interface';

export const home: Section<'ro', 'home'> = {
  title: 'Acasă',
  greeting: {
    morning: 'Bună dimineața, {{name}}',
    afternoon: 'Bună ziua, {{name}}',
    evening: 'Bună seara, {{name}}',
  },
};
