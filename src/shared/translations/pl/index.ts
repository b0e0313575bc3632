// Machine-translated from English. The glossary is in LOOK.md.
import type { Translation } from '../section.interface';
import { account } from './account';
import { auth } from './auth';
import { common } from './common';
import { home } from './home';
import { incident } from './incident';
import { job } from './job';
import { mileage } from './mileage';
import { photo } from './photo';
import { reasons } from './reasons';
import { shift } from './shift';
import { sync } from './sync';
import { vehicle } from './vehicle';

export const pl: Translation<'pl'> = {
  account,
  auth,
  common,
  home,
  incident,
  job,
  mileage,
  photo,
  reasons,
  shift,
  sync,
  vehicle,
};
