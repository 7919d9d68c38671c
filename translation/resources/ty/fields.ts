import type {PartialTranslation} from '../../partial-translation';
import type {fields as english} from '../en/fields';

export const fields: PartialTranslation<typeof english> = {
  types: {
    live: 'Honu ora',
    track: 'Tapua’e',
    nest: '’Ōfa’ara’a',
    excavation: '’Eru ’ōfa’ara’a',
    emergence: 'Fanau’a honu',
    predator: '’Amu huero',
  },
  units: {
    days_one: 'mahana',
    days_other: 'mahana',
  },
  labels: {
    photos: 'Hōho’a',
    observedAt: 'Tai’o mahana, taime',
    location: 'Vāhi',
    speciesCode: 'Huru honu',
    behaviour: 'Huru',
    ccl_cm: 'Roa pa’a honu',
    sizeClass: 'Rahi',
    injuries: 'Pēpē',
    feedingItem: '’Amu',
    widthCm: '’A’ano tapua’e',
    pattern: 'Huru tapua’e',
    status: 'Huru ’ōfa’ara’a',
    laidOn: 'Mahana ’ōfa’a',
    liveInNest: 'Fanau’a honu ora',
    deadInNest: 'Fanau’a honu pohe',
    predator: '’Amu huero',
  },
  options: {
    behaviour: {
      swimming: '’Au',
      feeding: '’Amu',
      nesting: '’Ōfa’a',
      dead: 'Pohe',
    },
    sizeClass: {
      small: 'Na’ina’i',
      large: 'Rahi',
    },
    outcome: {
      nested: '’Ōfa’a',
      false_crawl: '’Aita huero',
    },
    predator: {
      dog: '’Ūrī',
      crab: 'Pa’apa’a',
      bird: 'Manu',
      pig: 'Pua’a',
      rat: '’Iore',
      human: 'Ta’ata',
    },
    evidence: {
      seen: '’Ite',
      tracks: 'Tapua’e',
      dug_nest: '’Eru',
    },
  },
};
