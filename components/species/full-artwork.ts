import LoggerheadNight from '../../assets/species/Cc/full-night.svg';
import Loggerhead from '../../assets/species/Cc/full.svg';
import GreenTurtleNight from '../../assets/species/Cm/full-night.svg';
import GreenTurtle from '../../assets/species/Cm/full.svg';
import LeatherbackNight from '../../assets/species/Dc/full-night.svg';
import Leatherback from '../../assets/species/Dc/full.svg';
import HawksbillNight from '../../assets/species/Ei/full-night.svg';
import Hawksbill from '../../assets/species/Ei/full.svg';
import KempsRidleyNight from '../../assets/species/Lk/full-night.svg';
import KempsRidley from '../../assets/species/Lk/full.svg';
import OliveRidleyNight from '../../assets/species/Lo/full-night.svg';
import OliveRidley from '../../assets/species/Lo/full.svg';
import FlatbackNight from '../../assets/species/Nd/full-night.svg';
import Flatback from '../../assets/species/Nd/full.svg';
import type {SpeciesArtwork} from './artwork-types';

export const FULL_ARTWORK: SpeciesArtwork = {
  Cc: {color: Loggerhead, night: LoggerheadNight},
  Cm: {color: GreenTurtle, night: GreenTurtleNight},
  Dc: {color: Leatherback, night: LeatherbackNight},
  Ei: {color: Hawksbill, night: HawksbillNight},
  Lk: {color: KempsRidley, night: KempsRidleyNight},
  Lo: {color: OliveRidley, night: OliveRidleyNight},
  Nd: {color: Flatback, night: FlatbackNight},
};
