import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import {Keyboard, Modal} from 'react-native';
import {createStore, type StoreApi, useStore} from 'zustand';
import {useScrollSuspension} from './PageScrollView';
import {useReducedMotion} from './ReducedMotionProvider';

interface ModalWindowProps {
  label: string;
  isAnimated?: boolean;
  /** Called for Android's back button. */
  onRequestClose(): void;
  children: ReactNode;
}

/** The modals mounted directly over one window, oldest first. */
function createModalQueue(): StoreApi<{ids: string[]}> {
  return createStore<{ids: string[]}>(() => ({ids: []}));
}

const ModalQueueContext = createContext(createModalQueue());

/**
 * The native window of a `Dialog` or `ModalScreen`. It waits until an open
 * sibling closes, because iOS refuses to present both and never retries.
 */
export function ModalWindow({
  label,
  isAnimated = false,
  onRequestClose,
  children,
}: ModalWindowProps): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  const id = useId();
  const queue = useContext(ModalQueueContext);
  const [childQueue] = useState(createModalQueue);
  const isFirst = useStore(queue, ({ids}) => (ids[0] ?? id) === id);
  useScrollSuspension();

  useLayoutEffect(() => {
    queue.setState(({ids}) => ({ids: [...ids, id]}));
    return () =>
      queue.setState(({ids}) => ({ids: ids.filter(otherId => otherId !== id)}));
  }, [id, queue]);

  // An input that kept the focus would reopen the keyboard when the modal closes.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  if (!isFirst) {
    return null;
  }
  return (
    // An opaque Modal has a white backdrop, which would flash in the night theme.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isAnimated && !isMotionReduced ? 'slide' : 'none'}
      aria-label={label}
      onRequestClose={onRequestClose}>
      <ModalQueueContext value={childQueue}>{children}</ModalQueueContext>
    </Modal>
  );
}
