import type {ReactElement} from 'react';
import type {TextField as TextFieldDescriptor} from '../../models/fields';
import {NOTES_FIELD} from '../../models/form-fields';
import {CaptionText} from '../../stylesheets/typography';
import {TextField} from '../generic/TextField';
import type {InputProps} from './input-props';

/** These hold codes, which the keyboard must not correct. */
const CODE_FIELD_NAMES = ['tagId', 'markerCode'];

/** Sets no `maxLength`, which would silently truncate pasted text. */
export function FreeTextInput({
  field,
  input,
  onChange,
  ...labelProps
}: InputProps<TextFieldDescriptor>): ReactElement {
  const text = String(input ?? '');
  const isMultiline = field === NOTES_FIELD;
  const isCode = CODE_FIELD_NAMES.includes(field.name);
  const isTooLong = text.length > field.maxLength;
  return (
    <TextField
      {...labelProps}
      labelAccessory={
        (isMultiline || isTooLong) && (
          <CaptionText
            $color={
              isTooLong ? 'error' : 'textMuted'
            }>{`${text.length} / ${field.maxLength}`}</CaptionText>
        )
      }
      value={text}
      multiline={isMultiline}
      autoCapitalize={isCode ? 'characters' : 'sentences'}
      autoComplete="off"
      autoCorrect={!isCode}
      enterKeyHint={isMultiline ? undefined : 'done'}
      onChangeText={onChange}
    />
  );
}
