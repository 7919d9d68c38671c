import type {en} from './en';
import {account} from './fr/account';
import {admin} from './fr/admin';
import {common} from './fr/common';
import {detail} from './fr/detail';
import {errors} from './fr/errors';
import {fields} from './fr/fields';
import {form} from './fr/form';
import {home} from './fr/home';
import {identification} from './fr/identification';
import {map} from './fr/map';
import {nests} from './fr/nests';
import {observations} from './fr/observations';
import {onboarding} from './fr/onboarding';
import {settings} from './fr/settings';
import {species} from './fr/species';
import {statistics} from './fr/statistics';
import {sync} from './fr/sync';

export const fr: typeof en = {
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
