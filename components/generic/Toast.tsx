import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import {Keyboard} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled, {ThemeProvider} from 'styled-components/native';
import {FlexColumn, Row} from '../../stylesheets/layout';
import {BORDER_RADIUS, PAGE_PADDING} from '../../stylesheets/metrics';
import {createFixedBarTheme} from '../../stylesheets/themes';
import {RowTitle} from '../../stylesheets/typography';
import {useDependencies} from '../app-context';
import {Icon} from './Icon';
import {useAnnouncement} from './use-announcement';

const TOAST_DURATION_MS = 4000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 84;

const ToastContext = createContext<(message: string) => void>(() => {
  throw new Error('ToastContext has no provider above this component');
});

const Container = styled(Row)<{$bottom: number}>`
  position: absolute;
  left: ${PAGE_PADDING}px;
  right: ${PAGE_PADDING}px;
  bottom: ${({$bottom}) => $bottom}px;
  padding: 12px;
  border-radius: ${BORDER_RADIUS}px;
  background-color: ${({theme}) => theme.colors.text};
  pointer-events: none;
`;

/** Returns `showToast`, which confirms a completed action. */
export function useToast(): (message: string) => void {
  return useContext(ToastContext);
}

export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const {clock} = useDependencies();
  const {bottom} = useSafeAreaInsets();
  // An object, so that repeating a message restarts the timer.
  const [toast, setToast] = useState<{message: string}>();
  const showToast = useCallback((message: string) => {
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    setToast({message});
  }, []);
  useAnnouncement(toast?.message);
  useEffect(
    () =>
      toast && clock.startTimer(() => setToast(undefined), TOAST_DURATION_MS),
    [clock, toast],
  );

  /** Any touch uncovers the controls under the toast, and still reaches its target. */
  function dismissToast(): false {
    setToast(undefined);
    return false;
  }

  return (
    <ToastContext value={showToast}>
      <FlexColumn onStartShouldSetResponderCapture={dismissToast}>
        {children}
      </FlexColumn>
      {toast && (
        <ThemeProvider theme={createFixedBarTheme}>
          <Container role="status" $gap={10} $bottom={bottom + BOTTOM_OFFSET}>
            <Icon icon={CircleCheck} color="background" />
            <RowTitle $color="background">{toast.message}</RowTitle>
          </Container>
        </ThemeProvider>
      )}
    </ToastContext>
  );
}
