import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../stylesheets/layout';
import {PageTitle} from '../../stylesheets/typography';
import {Button, type ButtonProps} from '../generic/Button';
import {FlexButton} from '../generic/FlexButton';
import {ModalScreen} from '../generic/ModalScreen';
import {PageScrollView} from '../generic/PageScrollView';

interface IdentificationStepProps {
  stepIndex: number;
  action: ButtonProps;
  children: ReactNode;
  onBack(): void;
  onClose(): void;
}

/** The page around one step, with Back and the step's action in its footer. */
export function IdentificationStep({
  stepIndex,
  action,
  children,
  onBack,
  onClose,
}: IdentificationStepProps): ReactElement {
  const {t} = useTranslation();
  const footer = (
    <Row $gap={8} $wrap>
      {stepIndex > 0 && (
        <Button
          variant="text"
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <FlexButton variant="secondary" {...action} />
    </Row>
  );
  return (
    <ModalScreen
      title={t('identification.title')}
      isScrollable={false}
      footer={footer}
      onClose={onClose}>
      {/* The key resets the scroll offset at each step. */}
      <PageScrollView key={stepIndex}>
        <PageTitle>{t('identification.title')}</PageTitle>
        {children}
      </PageScrollView>
    </ModalScreen>
  );
}
