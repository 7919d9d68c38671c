import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import type {PendingRequest} from '../../models/account';
import {bottomDivider, Column, Row} from '../../stylesheets/layout';
import {BodyText, CaptionText, RowTitle} from '../../stylesheets/typography';
import {useSession} from '../app-context';
import {Button} from '../generic/Button';
import {FieldError} from '../generic/FieldError';
import {useToast} from '../generic/Toast';
import {useAsyncAction} from '../generic/use-async-action';
import {useFormatters} from '../generic/use-formatters';

interface RequestRowProps {
  request: PendingRequest;
  onDecided(): void;
}

const Container = styled(Column)`
  padding-bottom: 16px;
  ${bottomDivider}
`;

export function RequestRow({
  request,
  onDecided,
}: RequestRowProps): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const showToast = useToast();
  const decideRequest = useSession(state => state.decideRequest);
  const {runAction, isBusy, errorMessage} = useAsyncAction();

  function sendDecision(decision: 'approve' | 'reject'): void {
    runAction(async () => {
      await decideRequest(request.id, decision);
      showToast(
        t(decision === 'approve' ? 'admin.approved' : 'admin.rejected', {
          email: request.email,
        }),
      );
      onDecided();
    });
  }

  return (
    <Container role="group" aria-label={request.email} $gap={10}>
      <Column>
        <RowTitle>{request.institution}</RowTitle>
        <CaptionText>{`${request.email} · ${formatDate(request.createdAt)}`}</CaptionText>
      </Column>
      <BodyText>{request.justification}</BodyText>
      <FieldError message={errorMessage} />
      <Row $gap={8} $justify="flex-end" $wrap>
        <Button
          variant="destructive"
          icon={X}
          label={t('admin.reject')}
          isDisabled={isBusy}
          onPress={() => sendDecision('reject')}
        />
        <Button
          icon={Check}
          label={t('admin.approve')}
          isDisabled={isBusy}
          onPress={() => sendDecision('approve')}
        />
      </Row>
    </Container>
  );
}
