import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import styled from 'styled-components/native';
import {bottomDivider, Row} from '../../stylesheets/layout';
import {RowTitle} from '../../stylesheets/typography';
import {Icon} from '../generic/Icon';
import {Touchable} from '../generic/Touchable';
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

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 10px 0px;
  ${bottomDivider}
`;

export function IllustratedRow({
  illustration,
  title,
  children,
  onPress,
}: IllustratedRowProps): ReactElement {
  return (
    <Container onPress={onPress}>
      <Content $gap={12} $wrap>
        {illustration}
        <WrappingColumn minWidth={MIN_TEXT_WIDTH} $gap={3}>
          <RowTitle>{title}</RowTitle>
          {children}
        </WrappingColumn>
      </Content>
      <Icon icon={ChevronRight} color="outline" size={20} />
    </Container>
  );
}
