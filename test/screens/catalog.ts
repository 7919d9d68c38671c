import {accountTour} from './tours/account';
import {adminTour} from './tours/admin';
import {formTour} from './tours/form';
import {seasonTour} from './tours/season';
import {speciesTour} from './tours/species';
import {syncTour} from './tours/sync';

/** Every screen of the app, with its empty, loading, offline and error states. */
export const TOURS = [
  // First, because it lists the scientist requests that any other tour leaves.
  adminTour,
  accountTour,
  speciesTour,
  formTour,
  seasonTour,
  syncTour,
];
