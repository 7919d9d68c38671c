import type {PartialTranslation} from '../../partial-translation';
import type {nests as english} from '../en/nests';

export const nests: PartialTranslation<typeof english> = {
  nameWithMarker: '’Ōfa’ara’a {{markerCode}}',
  nameWithDate: '’Ōfa’ara’a, {{date}}',
  day: 'Mahana {{dayNumber}}',
  laid: '’Ōfa’a',
};
