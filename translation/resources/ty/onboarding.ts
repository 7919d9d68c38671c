import type {PartialTranslation} from '../../partial-translation';
import type {onboarding as english} from '../en/onboarding';

export const onboarding: PartialTranslation<typeof english> = {
  title: 'Maeva',
};
