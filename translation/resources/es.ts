import type {en} from './en';
import {account} from './es/account';
import {admin} from './es/admin';
import {common} from './es/common';
import {detail} from './es/detail';
import {errors} from './es/errors';
import {fields} from './es/fields';
import {form} from './es/form';
import {home} from './es/home';
import {identification} from './es/identification';
import {map} from './es/map';
import {nests} from './es/nests';
import {observations} from './es/observations';
import {onboarding} from './es/onboarding';
import {settings} from './es/settings';
import {species} from './es/species';
import {statistics} from './es/statistics';
import {sync} from './es/sync';

export const es: typeof en = {
  account,
  admin,
  common,
  detail,
  errors,
  fields,
  form,
  home,
  identification,
  map,
  nests,
  observations,
  onboarding,
  settings,
  species,
  statistics,
  sync,
};
