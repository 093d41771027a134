import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { createEmptyQuizForm, validateQuizForm } from '../../domain/quizForm';
import { Button } from '../../ui/Button';
import { LiveRegion } from '../../ui/LiveRegion';
import { Meter } from '../../ui/Meter';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { useForm } from '../hooks/useForm';
import { useRuntime } from '../hooks/useRuntime';
import type { RootScreenProps } from '../navigation/routes';
import { QUIZ_QUESTIONS } from './quizQuestions';

export function QuizScreen({ navigation }: RootScreenProps<'Quiz'>): ReactNode {
  const { currencyCode } = useRuntime().services.locale;
  const { form, updateForm } = useForm(() => createEmptyQuizForm(currencyCode));
  const [questionIndex, setQuestionIndex] = useState(0);
  const [showsErrors, setShowsErrors] = useState(false);

  const { title, fieldNames, Fields } = QUIZ_QUESTIONS[questionIndex] ?? QUIZ_QUESTIONS[0];
  const { value: answers, errors } = validateQuizForm(form);
  const position = `Question ${questionIndex + 1} of ${QUIZ_QUESTIONS.length}`;

  function showQuestion(index: number): void {
    setShowsErrors(false);
    setQuestionIndex(index);
  }

  function handleNext(): void {
    if (fieldNames.some((name) => errors[name])) setShowsErrors(true);
    else if (questionIndex < QUIZ_QUESTIONS.length - 1) showQuestion(questionIndex + 1);
    else if (answers) navigation.navigate('CrashScore', { answers });
  }

  // The back button, Android's back and iOS's swipe all go back one question.
  usePreventRemove(questionIndex > 0, () => showQuestion(questionIndex - 1));

  return (
    <Screen
      onBack={navigation.goBack}
      header={
        <Stack isFlexible>
          <Meter
            segments={QUIZ_QUESTIONS.map((_, index) => ({
              weight: 1,
              color: index <= questionIndex ? 'curve' : 'line',
            }))}
          />
        </Stack>
      }
      footer={<Button label="Next" onPress={handleNext} />}
    >
      <LiveRegion announcement={`${position}. ${title}`}>
        <Text color="muted">{position}</Text>
        <Heading variant="display">{title}</Heading>
      </LiveRegion>
      <Fields
        form={form}
        errors={showsErrors ? errors : {}}
        onChange={updateForm}
        onSubmit={handleNext}
      />
    </Screen>
  );
}
