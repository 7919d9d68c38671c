import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  type Question,
  QUESTIONS,
  type Trait,
} from '../../models/identification';
import {Column} from '../../stylesheets/layout';
import {
  BodyText,
  CaptionText,
  SectionTitle,
} from '../../stylesheets/typography';
import {useAnnouncement} from '../generic/use-announcement';
import {IllustratedRow} from '../species/IllustratedRow';
import {TraitIllustration} from './TraitIllustration';

interface QuestionViewProps {
  question: Question;
  /** Counted from 1. */
  questionNumber: number;
  onAnswer(trait: Trait): void;
}

export function QuestionView({
  question,
  questionNumber,
  onAnswer,
}: QuestionViewProps): ReactElement {
  const {t} = useTranslation();
  const title = t(`identification.questions.${question.id}.title`);
  useAnnouncement(title);
  return (
    <Column $gap={4}>
      <CaptionText>
        {t('identification.progress', {
          number: questionNumber,
          total: QUESTIONS.length,
        })}
      </CaptionText>
      <SectionTitle>{title}</SectionTitle>
      <BodyText>
        {t(`identification.questions.${question.id}.description`)}
      </BodyText>
      <View>
        {question.traits.map(trait => (
          <IllustratedRow
            key={trait}
            illustration={<TraitIllustration trait={trait} />}
            title={t(`identification.traits.${trait}.title`)}
            onPress={() => onAnswer(trait)}>
            <CaptionText>
              {t(`identification.traits.${trait}.description`)}
            </CaptionText>
          </IllustratedRow>
        ))}
      </View>
    </Column>
  );
}
