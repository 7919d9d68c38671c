import {type ReactElement, type ReactNode, useEffect} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {ThemeProvider} from 'styled-components/native';
import {THEMES} from '../../stylesheets/themes';
import {useDependencies, useSettings} from '../app-context';
import {ReducedMotionProvider} from './ReducedMotionProvider';

/** Provides the night theme if it is on, and otherwise follows the system. */
export function AppearanceProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {systemUi} = useDependencies();
  const isNightMode = useSettings(state => state.isNightMode);
  const systemTheme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  useEffect(
    () => systemUi.forceDarkAppearance(isNightMode),
    [isNightMode, systemUi],
  );
  return (
    <ThemeProvider theme={isNightMode ? THEMES.night : systemTheme}>
      {/* The status bar's white glyphs cannot be tinted red. */}
      <StatusBar barStyle="light-content" hidden={isNightMode} />
      <ReducedMotionProvider>{children}</ReducedMotionProvider>
    </ThemeProvider>
  );
}
