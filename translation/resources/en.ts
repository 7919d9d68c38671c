import {account} from './en/account';
import {admin} from './en/admin';
import {common} from './en/common';
import {detail} from './en/detail';
import {errors} from './en/errors';
import {fields} from './en/fields';
import {form} from './en/form';
import {home} from './en/home';
import {identification} from './en/identification';
import {map} from './en/map';
import {nests} from './en/nests';
import {observations} from './en/observations';
import {onboarding} from './en/onboarding';
import {settings} from './en/settings';
import {species} from './en/species';
import {statistics} from './en/statistics';
import {sync} from './en/sync';

export const en = {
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
