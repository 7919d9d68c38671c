import {type Formatters, getFormatters} from '../../translation/formatters';
import {useSettings} from '../app-context';

export function useFormatters(): Formatters {
  return getFormatters(useSettings(state => state.language));
}
