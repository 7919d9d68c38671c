import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement, ReactNode} from 'react';
import styled from 'styled-components/native';
import {FlexColumn, Panel, Row} from '../../stylesheets/layout';
import type {ColorToken} from '../../stylesheets/themes';
import {BodyText, RowTitle} from '../../stylesheets/typography';
import type {ButtonProps} from './Button';
import {FlexButton} from './FlexButton';
import {Icon, type IconComponent} from './Icon';
import {useAnnouncement} from './use-announcement';

const STYLE_BY_SEVERITY = {
  info: {icon: Info, color: 'primary'},
  success: {icon: CircleCheck, color: 'success'},
  warning: {icon: TriangleAlert, color: 'warning'},
  error: {icon: CircleAlert, color: 'error'},
} as const;

interface NoticeProps {
  severity?: keyof typeof STYLE_BY_SEVERITY;
  icon?: IconComponent;
  title?: string;
  message?: string;
  actions?: readonly ButtonProps[];
  children?: ReactNode;
}

const Container = styled(Panel)<{$borderColor: ColorToken}>`
  border-width: 1px;
  border-color: ${({theme, $borderColor}) => theme.colors[$borderColor]};
`;

/** An inline message with optional actions. An error is announced. */
export function Notice({
  severity = 'info',
  icon,
  title,
  message,
  actions = [],
  children,
}: NoticeProps): ReactElement {
  const style = STYLE_BY_SEVERITY[severity];
  const isError = severity === 'error';
  useAnnouncement(isError ? message : undefined);
  return (
    <Container
      role={isError ? 'alert' : undefined}
      $borderColor={isError || severity === 'warning' ? style.color : 'surface'}
      $gap={10}>
      <Row $gap={10} $align="flex-start">
        <Icon icon={icon ?? style.icon} color={style.color} />
        <FlexColumn $gap={2}>
          {title ? <RowTitle $color={style.color}>{title}</RowTitle> : null}
          {message ? (
            <BodyText $color={isError && !title ? 'error' : 'text'}>
              {message}
            </BodyText>
          ) : null}
          {children}
        </FlexColumn>
      </Row>
      {actions.length > 0 && (
        <Row $gap={8} $wrap>
          {actions.map(action => (
            <FlexButton key={action.label} variant="secondary" {...action} />
          ))}
        </Row>
      )}
    </Container>
  );
}
