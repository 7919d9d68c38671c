import {type ComponentProps, type ReactElement, useState} from 'react';
import {ConfirmationDialog} from '../generic/ConfirmationDialog';
import {ListRow} from '../generic/ListRow';

interface ConfirmationRowProps extends Omit<
  ComponentProps<typeof ListRow>,
  'onPress'
> {
  dialog: Omit<ComponentProps<typeof ConfirmationDialog>, 'onClose'>;
}

/** A row whose action runs only after a confirmation. */
export function ConfirmationRow({
  dialog,
  ...rowProps
}: ConfirmationRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ConfirmationDialog
          isDestructive={rowProps.isDestructive}
          {...dialog}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
