import type {ReactElement} from 'react';
import styled from 'styled-components/native';
import {Row, topDivider} from '../../stylesheets/layout';
import {RowTitle} from '../../stylesheets/typography';
import {Icon, type IconComponent} from '../generic/Icon';
import {Spinner} from '../generic/Spinner';
import {Touchable} from '../generic/Touchable';

interface ToolbarAction {
  icon: IconComponent;
  label: string;
  accessibilityLabel: string;
  isBusy?: boolean;
  onPress(): void;
}

const Toolbar = styled(Row)`
  margin: 8px -12px -12px;
  ${topDivider}
`;

const ToolbarButton = styled(Touchable)`
  flex-grow: 1;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: 4px 8px;
`;

/** A row of actions along the bottom edge of a `Panel`. */
export function LocationToolbar({
  actions,
}: {
  actions: readonly ToolbarAction[];
}): ReactElement {
  return (
    <Toolbar $wrap>
      {actions.map(({icon, label, accessibilityLabel, isBusy, onPress}) => (
        <ToolbarButton
          key={label}
          aria-label={accessibilityLabel}
          aria-busy={isBusy}
          onPress={() => onPress()}>
          {isBusy ? <Spinner /> : <Icon icon={icon} size={20} />}
          <RowTitle $color="primary">{label}</RowTitle>
        </ToolbarButton>
      ))}
    </Toolbar>
  );
}
