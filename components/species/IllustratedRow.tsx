import type {ReactElement, ReactNode} from 'react';
import styled from 'styled-components/native';
import {Row} from '../../stylesheets/layout';
import {RowTitle} from '../../stylesheets/typography';
import {DisclosureIcon} from '../generic/DisclosureIcon';
import {RowButton} from '../generic/RowButton';
import {WrappingColumn} from '../generic/WrappingColumn';

interface IllustratedRowProps {
  illustration: ReactNode;
  title: string;
  /** The lines under the title. */
  children: ReactNode;
  onPress(): void;
}

const MIN_TEXT_WIDTH = 100;

const Content = styled(Row)`
  flex: 1;
`;

export function IllustratedRow({
  illustration,
  title,
  children,
  onPress,
}: IllustratedRowProps): ReactElement {
  return (
    <RowButton onPress={onPress}>
      <Content $gap={12} $wrap>
        {illustration}
        <WrappingColumn minWidth={MIN_TEXT_WIDTH} $gap={3}>
          <RowTitle>{title}</RowTitle>
          {children}
        </WrappingColumn>
      </Content>
      <DisclosureIcon />
    </RowButton>
  );
}
