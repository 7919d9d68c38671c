import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'styled-components/native';
import type {DateTimePickerProps} from '../../components/app-dependencies';
import {Dialog} from '../../components/generic/Dialog';

/** Like the native pickers, it cannot confirm an incomplete value or one past `maximumDate`. */
export function BrowserDateTimePicker({
  mode,
  value,
  maximumDate,
  title,
  language,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  const [selection, setSelection] = useState({value, isValid: true});
  return (
    <Dialog
      title={title}
      onDismiss={onCancel}
      actions={[
        {
          label: t('common.done'),
          isDisabled: !selection.isValid,
          onPress: () => onConfirm(selection.value),
        },
        {label: t('common.cancel'), variant: 'text', onPress: onCancel},
      ]}>
      <div
        className="date-time-picker"
        data-theme={theme.name}
        style={{color: theme.colors.text}}>
        <input
          required
          type={mode}
          aria-label={title}
          lang={language}
          style={{background: theme.colors.background}}
          defaultValue={value}
          max={mode === 'date' ? maximumDate : undefined}
          onChange={({target}) =>
            setSelection({value: target.value, isValid: target.validity.valid})
          }
        />
      </div>
    </Dialog>
  );
}
