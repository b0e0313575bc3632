export const SAMPLE_PASSWORD = 'vanround';

/** `description` is what the first driver meets when scanning the van. */
export const SAMPLE_VEHICLES = [
  {
    plate: 'HH-NL 204',
    model: 'Sprinter 315',
    mileageKm: 50_000,
    tuvDayOffset: 420,
    description: 'ready',
  },
  {
    plate: 'HH-NL 117',
    model: 'Transit L3H2',
    mileageKm: 112_480,
    tuvDayOffset: 24,
    description: 'TÜV due soon',
  },
  {
    plate: 'HH-NL 88',
    model: 'Crafter 35',
    mileageKm: 164_005,
    tuvDayOffset: -12,
    description: 'TÜV expired',
  },
  {
    plate: 'HH-NL 310',
    model: 'Ducato L2H2',
    mileageKm: 87_310,
    tuvDayOffset: 200,
    description: 'out of service',
  },
  {
    plate: 'HH-NL 152',
    model: 'Sprinter 317',
    mileageKm: 31_960,
    tuvDayOffset: 310,
    description: 'in use',
  },
  {
    plate: 'HH-NL 421',
    model: 'eVito',
    mileageKm: 8_420,
    tuvDayOffset: 600,
    description: 'not assigned',
  },
] as const;
export type SamplePlate = (typeof SAMPLE_VEHICLES)[number]['plate'];

export interface SampleDriver {
  username: string;
  displayName: string;
  description: string;
  plates: SamplePlate[];
  mustChangePassword?: boolean;
}

export const SAMPLE_DRIVERS = {
  regular: {
    username: 'a.popescu',
    displayName: 'Ana Popescu',
    description: 'start here',
    plates: ['HH-NL 204', 'HH-NL 117', 'HH-NL 88', 'HH-NL 310', 'HH-NL 152'],
  },
  withoutJobs: {
    username: 'j.kowalski',
    displayName: 'Jan Kowalski',
    description: 'no jobs or tips',
    plates: ['HH-NL 421'],
  },
  onShift: {
    username: 'm.yilmaz',
    displayName: 'Mehmet Yılmaz',
    description: 'shift left open',
    plates: ['HH-NL 152'],
  },
  newHire: {
    username: 'l.becker',
    displayName: 'Lena Becker',
    description: 'first sign-in',
    plates: ['HH-NL 421'],
    mustChangePassword: true,
  },
  disabled: {
    username: 'd.novak',
    displayName: 'David Novák',
    description: 'disabled',
    plates: [],
  },
} satisfies Record<string, SampleDriver>;
