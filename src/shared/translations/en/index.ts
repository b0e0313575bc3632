import { auth } from './auth';
import { common } from './common';
import { home } from './home';
import { incident } from './incident';
import { mileage } from './mileage';
import { photo } from './photo';
import { reasons } from './reasons';
import { shift } from './shift';
import { sync } from './sync';

export const en = {
  auth,
  common,
  home,
  incident,
  mileage,
  photo,
  reasons,
  shift,
  sync,
};
