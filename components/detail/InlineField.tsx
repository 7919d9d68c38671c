import type {ReactElement} from 'react';
import styled from 'styled-components/native';
import {Row} from '../../stylesheets/layout';
import {BodyText, RowTitle} from '../../stylesheets/typography';

const Container = styled(Row)`
  column-gap: 8px;
`;

/** A blue label with its value, which wraps below when it does not fit beside it. */
export function InlineField({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <Container accessible testID="field" $wrap>
      <RowTitle $color="primary">{label}</RowTitle>
      <BodyText>{value}</BodyText>
    </Container>
  );
}
