import {type ReactElement, type ReactNode, useLayoutEffect} from 'react';
import {Keyboard, Modal} from 'react-native';
import {useScrollSuspension} from './PageScrollView';
import {useReducedMotion} from './ReducedMotionProvider';

interface ModalWindowProps {
  label: string;
  isAnimated?: boolean;
  /** Called for Android's back button. */
  onRequestClose(): void;
  children: ReactNode;
}

/** The native window of a `Dialog` or `ModalScreen`, open while mounted. */
export function ModalWindow({
  label,
  isAnimated = false,
  onRequestClose,
  children,
}: ModalWindowProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  useScrollSuspension();

  // An input that kept the focus would reopen the keyboard when the modal closes.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    // An opaque Modal has a white backdrop, which would flash in the night theme.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isAnimated && !isMotionReduced ? 'slide' : 'none'}
      aria-label={label}
      onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
