import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal} from 'react-native';
import {IconButton} from './IconButton';
import {PageLayout, type PageLayoutProps} from './PageLayout';
import {useReducedMotion} from './use-reduced-motion';

interface ModalScreenProps extends Omit<PageLayoutProps, 'startAction'> {
  title: string;
  onClose(): void;
}

/** A full-screen page for a task that returns a value, open while mounted. */
export function ModalScreen({
  onClose,
  ...pageProps
}: ModalScreenProps): ReactElement {
  const {t} = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    // An opaque Modal has a white backdrop, which would flash in the night theme.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'slide'}
      aria-label={pageProps.title}
      onRequestClose={onClose}>
      <PageLayout
        startAction={
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        }
        {...pageProps}
      />
    </Modal>
  );
}
