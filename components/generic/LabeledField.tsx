import type {ReactElement, ReactNode} from 'react';
import {Column, Row} from '../../stylesheets/layout';
import {CaptionText, RowTitle} from '../../stylesheets/typography';
import {FieldError} from './FieldError';

export interface LabeledFieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Rendered at the end of the label's row. */
  labelAccessory?: ReactNode;
}

/** The label, error and hint around any input. */
export function LabeledField({
  label,
  hint,
  error,
  labelAccessory,
  children,
}: LabeledFieldProps & {children: ReactNode}): ReactElement {
  return (
    <Column $gap={6}>
      <Row $gap={8} $justify="space-between" $wrap>
        <RowTitle $color="primary">{label}</RowTitle>
        {labelAccessory}
      </Row>
      {children}
      <FieldError message={error} />
      {hint && !error ? <CaptionText>{hint}</CaptionText> : null}
    </Column>
  );
}
