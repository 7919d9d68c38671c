import type {ReactElement, ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {Column} from '../../stylesheets/layout';
import {BORDER_RADIUS, PAGE_PADDING} from '../../stylesheets/metrics';
import {BodyText, SectionTitle} from '../../stylesheets/typography';
import {Button, type ButtonProps} from './Button';
import {ModalWindow} from './ModalWindow';

interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  /** Stacked in order, the main action first. */
  actions: readonly ButtonProps[];
  /** Called for Android's back button. */
  onDismiss(): void;
}

const Backdrop = styled.View<{$inset: number}>`
  flex: 1;
  align-items: center;
  justify-content: center;
  padding: ${({$inset}) => $inset + PAGE_PADDING}px ${PAGE_PADDING}px;
  background-color: ${({theme}) => theme.colors.scrim};
`;

const Card = styled.View`
  flex-shrink: 1;
  width: 100%;
  max-width: 400px;
  border-width: 1px;
  border-color: ${({theme}) => theme.colors.divider};
  border-radius: ${BORDER_RADIUS}px;
  background-color: ${({theme}) => theme.colors.background};
`;

const Content = styled(Column)`
  padding: ${PAGE_PADDING}px;
`;

/** A themed dialog, open while mounted. `Alert` cannot follow the night theme. */
export function Dialog({
  title,
  message,
  children,
  actions,
  onDismiss,
}: DialogProps): ReactElement {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <ModalWindow label={title} onRequestClose={onDismiss}>
      <Backdrop $inset={Math.max(top, bottom)}>
        <Card>
          <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
            <Content $gap={16}>
              <Column $gap={6}>
                <SectionTitle>{title}</SectionTitle>
                {message ? <BodyText>{message}</BodyText> : null}
              </Column>
              {children}
              <Column $gap={8}>
                {actions.map(action => (
                  <Button key={action.label} {...action} />
                ))}
              </Column>
            </Content>
          </ScrollView>
        </Card>
      </Backdrop>
    </ModalWindow>
  );
}
