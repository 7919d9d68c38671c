import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from './Dialog';
import {FieldError} from './FieldError';
import {useAsyncAction} from './use-async-action';

interface ConfirmationDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** A rejection is shown in the dialog, which stays open. */
  onConfirm(): Promise<void>;
  /** Called on cancel, and after `onConfirm` resolves. */
  onClose(): void;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmationDialogProps): ReactElement {
  const {t} = useTranslation();
  const {runAction, isBusy, errorMessage} = useAsyncAction();
  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={onClose}
      actions={[
        {
          label: confirmLabel,
          variant: isDestructive ? 'destructive' : 'primary',
          isBusy,
          onPress: () => runAction(() => onConfirm().then(onClose)),
        },
        {
          label: t('common.cancel'),
          variant: 'text',
          isDisabled: isBusy,
          onPress: onClose,
        },
      ]}>
      <FieldError message={errorMessage} />
    </Dialog>
  );
}
