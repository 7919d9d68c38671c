import type {PartialTranslation} from '../partial-translation';
import type {en} from './en';
import {account} from './ty/account';
import {common} from './ty/common';
import {detail} from './ty/detail';
import {fields} from './ty/fields';
import {form} from './ty/form';
import {home} from './ty/home';
import {identification} from './ty/identification';
import {map} from './ty/map';
import {nests} from './ty/nests';
import {observations} from './ty/observations';
import {onboarding} from './ty/onboarding';
import {settings} from './ty/settings';
import {species} from './ty/species';
import {statistics} from './ty/statistics';
import {sync} from './ty/sync';

export const ty: PartialTranslation<typeof en> = {
  account,
  common,
  detail,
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
