import { Dialog } from 'heroui-native/dialog';
import { createContext, use, useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { Button, type ButtonVariant } from '../Button';
import { IsOnSurfaceContext } from '../surfaceLevel';
import { useToasts } from './ToastProvider';
import { Underlay } from './Underlay';

interface Question<Value> {
  title: string;
  message?: string;
  options: { value: Value; label: string; variant?: ButtonVariant }[];
  /** null omits the button. */
  cancelLabel?: string | null;
}

interface Confirmation extends Omit<Question<true>, 'options'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface Dialogs {
  /** Resolves to the chosen option's value, or null when the dialog is dismissed. */
  choose<const Value>(question: Question<Value>): Promise<Value | null>;
  confirm(confirmation: Confirmation): Promise<boolean>;
}

type PendingQuestion = Question<unknown> & { id: number; resolve: (value: unknown) => void };

export const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = use(DialogsContext);
  if (!dialogs) throw new Error('useDialogs must be called inside DialogProvider');
  return dialogs;
}

interface QuestionDialogProps {
  question: Question<unknown>;
  onAnswer: (value: unknown) => void;
}

function QuestionDialog({ question, onAnswer }: QuestionDialogProps) {
  const { title, message, options, cancelLabel = 'Cancel' } = question;
  return (
    <Dialog isOpen onOpenChange={() => onAnswer(null)}>
      {/* A full-window overlay would draw above the app lock. */}
      <Dialog.Portal disableFullWindowOverlay>
        <Dialog.Overlay aria-hidden tabIndex={-1} />
        <Dialog.Content isSwipeable={false} className="max-h-[560px]">
          <IsOnSurfaceContext value>
            <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-1.5">
              <Dialog.Title className="font-bold text-xl">{title}</Dialog.Title>
              {message && <Dialog.Description>{message}</Dialog.Description>}
              <View className="mt-3 gap-2">
                {options.map(({ value, label, variant }, index) => (
                  <Button
                    key={label}
                    label={label}
                    variant={variant ?? (index === 0 ? 'primary' : 'secondary')}
                    onPress={() => onAnswer(value)}
                  />
                ))}
                {cancelLabel && (
                  <Button
                    label={cancelLabel}
                    variant={options.length > 1 ? 'text' : 'secondary'}
                    onPress={() => onAnswer(null)}
                  />
                )}
              </View>
            </ScrollView>
          </IsOnSurfaceContext>
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog>
  );
}

/** Shows one dialog at a time, in the order in which they were requested. */
export function DialogProvider({ children }: { children: ReactNode }) {
  const [questions, setQuestions] = useState<PendingQuestion[]>([]);
  const { dismissSuccessToast } = useToasts();
  const nextIdRef = useRef(0);
  const currentQuestion = questions[0];

  const dialogs = useMemo<Dialogs>(() => {
    const choose = <Value,>(question: Question<Value>) =>
      new Promise<Value | null>((resolve) => {
        Keyboard.dismiss();
        dismissSuccessToast();
        const id = nextIdRef.current++;
        setQuestions((queue) => [...queue, { ...question, id, resolve } as PendingQuestion]);
      });
    return {
      choose,
      async confirm({ confirmLabel, isDestructive, ...question }) {
        const variant = isDestructive ? 'danger' : 'primary';
        const options = [{ value: true, label: confirmLabel, variant } as const];
        return (await choose({ ...question, options })) ?? false;
      },
    };
  }, [dismissSuccessToast]);

  function answerQuestion(value: unknown) {
    setQuestions((queue) => queue.filter((question) => question !== currentQuestion));
    currentQuestion?.resolve(value);
  }

  return (
    <DialogsContext value={dialogs}>
      <Underlay isCovered={Boolean(currentQuestion)}>{children}</Underlay>
      {currentQuestion && (
        <QuestionDialog
          key={currentQuestion.id}
          question={currentQuestion}
          onAnswer={answerQuestion}
        />
      )}
    </DialogsContext>
  );
}
