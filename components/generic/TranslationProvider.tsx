import {
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useState,
} from 'react';
import {I18nextProvider} from 'react-i18next';
import {createI18n} from '../../translation';
import {useSettings} from '../app-context';

export function TranslationProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const language = useSettings(state => state.language);
  const [i18n] = useState(() => createI18n(language));
  useLayoutEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
