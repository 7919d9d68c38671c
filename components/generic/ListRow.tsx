import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import styled from 'styled-components/native';
import {bottomDivider, FlexColumn} from '../../stylesheets/layout';
import {CaptionText, RowTitle} from '../../stylesheets/typography';
import {Icon, type IconComponent} from './Icon';
import {Touchable} from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** Rendered before the chevron, such as a count. */
  trailing?: ReactNode;
  /** When defined, the row is a radio button with a check mark and no chevron. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress(): void;
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 10px 0px;
  ${bottomDivider}
`;

/** A menu row over a hairline. Its parent provides the horizontal padding. */
export function ListRow({
  title,
  subtitle,
  icon,
  trailing,
  isSelected,
  isDestructive = false,
  onPress,
}: ListRowProps): ReactElement {
  const isRadio = isSelected !== undefined;
  return (
    <Container
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress()}>
      {icon && (
        <Icon
          icon={icon}
          color={isDestructive ? 'error' : 'primary'}
          size={24}
        />
      )}
      <FlexColumn>
        <RowTitle $color={isDestructive ? 'error' : 'text'}>{title}</RowTitle>
        {subtitle ? <CaptionText>{subtitle}</CaptionText> : null}
      </FlexColumn>
      {trailing}
      {isSelected && <Icon icon={Check} />}
      {!isRadio && <Icon icon={ChevronRight} color="outline" size={20} />}
    </Container>
  );
}
