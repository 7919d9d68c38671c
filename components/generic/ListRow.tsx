import Check from 'lucide-react-native/icons/check';
import type {ReactElement, ReactNode} from 'react';
import {FlexColumn} from '../../stylesheets/layout';
import {CaptionText, RowTitle} from '../../stylesheets/typography';
import {DisclosureIcon} from './DisclosureIcon';
import {Icon, type IconComponent} from './Icon';
import {RowButton} from './RowButton';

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

/** A row of a menu or of a list of options. */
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
    <RowButton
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
      {!isRadio && <DisclosureIcon />}
    </RowButton>
  );
}
