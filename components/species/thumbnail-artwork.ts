import LoggerheadNight from '../../assets/species/Cc/thumbnail-night.svg';
import Loggerhead from '../../assets/species/Cc/thumbnail.svg';
import GreenTurtleNight from '../../assets/species/Cm/thumbnail-night.svg';
import GreenTurtle from '../../assets/species/Cm/thumbnail.svg';
import LeatherbackNight from '../../assets/species/Dc/thumbnail-night.svg';
import Leatherback from '../../assets/species/Dc/thumbnail.svg';
import HawksbillNight from '../../assets/species/Ei/thumbnail-night.svg';
import Hawksbill from '../../assets/species/Ei/thumbnail.svg';
import KempsRidleyNight from '../../assets/species/Lk/thumbnail-night.svg';
import KempsRidley from '../../assets/species/Lk/thumbnail.svg';
import OliveRidleyNight from '../../assets/species/Lo/thumbnail-night.svg';
import OliveRidley from '../../assets/species/Lo/thumbnail.svg';
import FlatbackNight from '../../assets/species/Nd/thumbnail-night.svg';
import Flatback from '../../assets/species/Nd/thumbnail.svg';
import type {SpeciesArtwork} from './artwork-types';

export const THUMBNAIL_ARTWORK: SpeciesArtwork = {
  Cc: {color: Loggerhead, night: LoggerheadNight},
  Cm: {color: GreenTurtle, night: GreenTurtleNight},
  Dc: {color: Leatherback, night: LeatherbackNight},
  Ei: {color: Hawksbill, night: HawksbillNight},
  Lk: {color: KempsRidley, night: KempsRidleyNight},
  Lo: {color: OliveRidley, night: OliveRidleyNight},
  Nd: {color: Flatback, night: FlatbackNight},
};
