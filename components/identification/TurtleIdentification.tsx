import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type Answer,
  findNextQuestion,
  identifyTurtle,
} from '../../models/identification';
import {useOrderedSpeciesCodes} from '../species/use-ordered-species-codes';
import type {IdentificationProps} from './identification-props';
import {IdentificationResults} from './IdentificationResults';
import {IdentificationStep} from './IdentificationStep';
import {QuestionView} from './QuestionView';

export function TurtleIdentification({
  regionCode,
  onSelect,
  onClose,
}: IdentificationProps): ReactElement {
  const {t} = useTranslation();
  const candidates = useOrderedSpeciesCodes(regionCode);
  const [answers, setAnswers] = useState<Answer[]>([]);
  const question = findNextQuestion(answers);

  function addAnswer(answer: Answer): void {
    setAnswers([...answers, answer]);
  }

  const action = question
    ? {
        label: t('identification.notSure'),
        onPress: () => addAnswer({questionId: question.id, trait: null}),
      }
    : {label: t('identification.restart'), onPress: () => setAnswers([])};

  return (
    <IdentificationStep
      stepIndex={answers.length}
      action={action}
      onBack={() => setAnswers(answers.slice(0, -1))}
      onClose={onClose}>
      {question ? (
        <QuestionView
          question={question}
          questionNumber={answers.length + 1}
          onAnswer={trait => addAnswer({questionId: question.id, trait})}
        />
      ) : (
        <IdentificationResults
          result={identifyTurtle(answers, candidates)}
          regionCode={regionCode}
          describeSpecies={code => t(`species.profiles.${code}.summary`)}
          onSelect={onSelect}
        />
      )}
    </IdentificationStep>
  );
}
