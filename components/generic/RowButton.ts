import styled from 'styled-components/native';
import {bottomDivider} from '../../stylesheets/layout';
import {Touchable} from './Touchable';

/** A pressable row over a hairline. Its parent provides the horizontal padding. */
export const RowButton = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 10px 0px;
  ${bottomDivider}
`;
