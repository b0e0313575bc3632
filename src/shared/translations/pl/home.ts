// Machine-translated from English.
import type { Section } from '../section.interface';

export const home: Section<'pl', 'home'> = {
  title: 'Start',
  greeting: {
    morning: 'Dzień dobry, {{name}}',
    afternoon: 'Dzień dobry, {{name}}',
    evening: 'Dobry wieczór, {{name}}',
  },
};
