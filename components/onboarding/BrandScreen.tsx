import type {ReactElement} from 'react';
import {ThemeProvider} from 'styled-components/native';
import {createBrandTheme} from '../../stylesheets/themes';
import type {PageLayoutProps} from '../generic/PageLayout';
import {Screen} from '../generic/Screen';

/** A screen filled with the brand color. */
export function BrandScreen(props: PageLayoutProps): ReactElement {
  return (
    <ThemeProvider theme={createBrandTheme}>
      <Screen endAction={null} {...props} />
    </ThemeProvider>
  );
}
