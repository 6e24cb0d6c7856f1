import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { TextField } from '@/components/form/TextField';
import { ChoiceRow } from '@/components/list/ChoiceRow';
import { ListSection } from '@/components/list/ListSection';
import type { Ambiguity } from '@/domain/import/ambiguity';
import { MAX_NAME_LENGTH } from '@/domain/limits';

import type { ImportSession, StepNamed } from '../hooks/useImportSession';
import { ImportPage } from './ImportPage';

interface QuestionStepProps {
  session: ImportSession;
  step: StepNamed<'review'>;
  ambiguity: Ambiguity;
}

/** No choice is preselected, because the file gives no reason to prefer one. */
export function QuestionStep({ session, step, ambiguity }: QuestionStepProps) {
  const { file, options } = step;
  const { topic, question, detail, choices } = ambiguity;
  const [answer, setAnswer] = useState('');
  const answers = { ...options.answers, [topic]: answer.trim() };

  return (
    <ImportPage
      session={session}
      footer={
        <Button
          label="Continue"
          isDisabled={answer.trim() === ''}
          isLoading={session.isBusy}
          onPress={() => session.reviewFile(file, { ...options, answers })}
        />
      }
    >
      <EmptyState icon={CircleQuestionMark} title={question} message={detail} />
      {choices.length === 0 ? (
        <TextField
          label="Compound name"
          value={answer}
          maxLength={MAX_NAME_LENGTH}
          autoCorrect={false}
          onChangeText={setAnswer}
        />
      ) : (
        <ListSection footer="Your answer applies to the whole file.">
          {choices.map(({ value, label, description }) => (
            <ChoiceRow
              key={value}
              role="radio"
              title={label}
              description={description}
              isSelected={value === answer}
              onPress={() => setAnswer(value)}
            />
          ))}
        </ListSection>
      )}
      <Button variant="text" label="Check the columns" onPress={() => session.editColumns(step)} />
    </ImportPage>
  );
}
