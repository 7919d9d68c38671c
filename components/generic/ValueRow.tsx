import type {ReactElement} from 'react';
import styled from 'styled-components/native';
import {bottomDivider, Row} from '../../stylesheets/layout';
import {BodyText, RowTitle} from '../../stylesheets/typography';

const Container = styled(Row)`
  column-gap: 12px;
  padding: 10px 0px;
  ${bottomDivider}
`;

export function ValueRow({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <Container accessible $justify="space-between" $wrap>
      <RowTitle $color="primary">{label}</RowTitle>
      <BodyText>{value}</BodyText>
    </Container>
  );
}
