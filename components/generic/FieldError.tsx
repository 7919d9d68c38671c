import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {Row} from '../../stylesheets/layout';
import {BodyText} from '../../stylesheets/typography';
import {Icon} from './Icon';
import {useAnnouncement} from './use-announcement';

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Row role="alert" $gap={6} $align="flex-start">
      <Icon icon={CircleAlert} color="error" size={20} />
      <BodyText $color="error">{message}</BodyText>
    </Row>
  );
}
