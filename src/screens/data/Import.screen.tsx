import { ColumnsStep } from './components/ColumnsStep';
import { PreviewStep } from './components/PreviewStep';
import { QuestionStep } from './components/QuestionStep';
import { ResultStep } from './components/ResultStep';
import { SavingStep } from './components/SavingStep';
import { StartStep } from './components/StartStep';
import { useImportSession } from './hooks/useImportSession';

export function ImportScreen() {
  const session = useImportSession();
  const { step, fileCount } = session;
  switch (step.name) {
    case 'start':
      return <StartStep session={session} step={step} />;
    case 'columns':
      return <ColumnsStep key={fileCount} session={session} step={step} />;
    case 'review': {
      const [ambiguity] = step.plan.ambiguities;
      return ambiguity ? (
        <QuestionStep
          key={`${fileCount} ${ambiguity.topic}`}
          session={session}
          step={step}
          ambiguity={ambiguity}
        />
      ) : (
        <PreviewStep key={fileCount} session={session} step={step} />
      );
    }
    case 'saving':
      return <SavingStep session={session} step={step} />;
    case 'result':
      return <ResultStep session={session} step={step} />;
  }
}
