import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from './IconButton';
import {ModalWindow} from './ModalWindow';
import {PageLayout, type PageLayoutProps} from './PageLayout';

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
  return (
    <ModalWindow isAnimated label={pageProps.title} onRequestClose={onClose}>
      <PageLayout
        startAction={
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        }
        {...pageProps}
      />
    </ModalWindow>
  );
}
