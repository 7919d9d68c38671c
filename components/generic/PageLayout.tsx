import type {ReactElement, ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled, {ThemeProvider} from 'styled-components/native';
import {FlexColumn, Page, topDivider} from '../../stylesheets/layout';
import {PAGE_PADDING} from '../../stylesheets/metrics';
import {createFixedBarTheme} from '../../stylesheets/themes';
import {PageTitle} from '../../stylesheets/typography';
import {PageScrollView} from './PageScrollView';
import {WordmarkBar} from './WordmarkBar';

export interface PageLayoutProps {
  /** Shown at the top of a scrollable page. */
  title?: string;
  /** Set to false for a list or a map: the children then fill the page, unpadded. */
  isScrollable?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  startAction?: ReactNode;
  endAction?: ReactNode;
  children: ReactNode;
}

const InsetPage = styled(Page)<{$insetBottom: number}>`
  padding-bottom: ${({$insetBottom}) => $insetBottom}px;
`;

// An edge-to-edge Android window is not resized for the keyboard, so both
// platforms need the padding behavior.
const KeyboardAvoidingBody = styled.KeyboardAvoidingView.attrs({
  behavior: 'padding',
})`
  flex: 1;
`;

const Footer = styled.View`
  gap: 8px;
  padding: 10px ${PAGE_PADDING}px;
  ${topDivider}
`;

/** The header, body and footer shared by `Screen` and `ModalScreen`. */
export function PageLayout({
  title,
  isScrollable = true,
  footer,
  startAction,
  endAction,
  hasTabBar = false,
  children,
}: PageLayoutProps & {hasTabBar?: boolean}): ReactElement {
  const {bottom} = useSafeAreaInsets();
  return (
    <InsetPage $insetBottom={hasTabBar ? 0 : bottom}>
      <WordmarkBar startAction={startAction} endAction={endAction} />
      <KeyboardAvoidingBody>
        <FlexColumn>
          {isScrollable ? (
            <PageScrollView>
              {title ? <PageTitle>{title}</PageTitle> : null}
              {children}
            </PageScrollView>
          ) : (
            children
          )}
        </FlexColumn>
        {footer ? (
          <ThemeProvider theme={createFixedBarTheme}>
            <Footer>{footer}</Footer>
          </ThemeProvider>
        ) : null}
      </KeyboardAvoidingBody>
    </InsetPage>
  );
}
