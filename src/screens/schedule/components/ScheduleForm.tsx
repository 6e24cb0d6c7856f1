import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';

import { Button } from '@/components/Button';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { ListSection } from '@/components/list/ListSection';
import { Notice } from '@/components/Notice';
import { useToasts } from '@/components/overlays/ToastProvider';
import { listStepsAfterEdit, type ScheduleStep } from '@/domain/schedule/carryEdit';
import {
  anchorChangedCycle,
  getEditorStart,
  type EditorTarget,
} from '@/domain/schedule/editorDefaults';
import { toScheduleFormValues } from '@/domain/schedule/scheduleForm';
import { Page } from '@/layouts/Page.layout';
import { formatShortDate } from '@/lib/formatDate';
import type { CompoundDetail } from '@/services/compoundOverview.service';
import { getErrorMessage } from '@/store/errors';
import { useFormatter } from '@/store/hooks';
import { useSaveScheduleMutation } from '@/store/schedule.api';

import { useFirstDoseQuestion } from '../hooks/useFirstDoseQuestion';
import { useScheduleForm } from '../hooks/useScheduleForm';
import { useStepConfirmation } from '../hooks/useStepConfirmation';
import { EffectiveDateSection } from './EffectiveDateSection';
import { PatternSection } from './PatternSection';
import { PlannedStepRow } from './PlannedStepRow';
import { PreviewCard } from './PreviewCard';
import { SlotSection } from './SlotSection';
import { TypePicker } from './TypePicker';

export function ScheduleForm({ detail, target }: { detail: CompoundDetail; target: EditorTarget }) {
  const { compound, timeline, today, lastTakenLog } = detail;
  const navigation = useNavigation();
  const { showToast } = useToasts();
  const confirmSteps = useStepConfirmation(detail, target.stepDate);
  const askFirstDose = useFirstDoseQuestion(detail);
  const [saveSchedule, { error, isLoading }] = useSaveScheduleMutation();

  const start = getEditorStart(timeline, target, { today, doseMicros: compound.defaultDoseMicros });
  const dose = useFormatter().formatAmountInput(start.definition.doseMicros);
  const { form, values, output } = useScheduleForm(
    toScheduleFormValues(start.definition, { dose, effectiveDate: start.effectiveDate }),
  );
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const isFirstSchedule = timeline.length === 0;
  const saved = isFirstSchedule ? null : start.definition;
  const effectiveDate = values.effectiveDate ?? today;
  const edit = output && anchorChangedCycle({ ...output, effectiveDate }, saved);
  const listLaterSteps = (step: ScheduleStep) =>
    listStepsAfterEdit(timeline, step).filter((later) => later.effectiveDate !== target.stepDate);
  const laterSteps = edit ? listLaterSteps(edit) : [];

  const submitForm = form.handleSubmit(async (input) => {
    const step = await askFirstDose(anchorChangedCycle({ ...input, effectiveDate }, saved));
    if (!step || !(await confirmSteps(step, listLaterSteps(step)))) return;
    const { data: version } = await saveSchedule({
      compoundId: compound.id,
      definition: step.definition,
      effectiveDate: input.effectiveDate,
      replacedStepDate: target.stepDate,
    });
    if (!version) return;
    if (effectiveDate === today) showToast({ message: 'Schedule saved' });
    else if (version.effectiveDate === effectiveDate) {
      showToast({ message: `Step planned for ${formatShortDate(effectiveDate, today)}` });
    } else showToast({ message: 'No step was planned, since nothing changes', tone: 'warning' });
    allowLeaving();
    navigation.goBack();
  });

  const isStep = target.isNewStep || target.stepDate !== undefined;
  const hasFieldErrors = form.formState.isSubmitted && !output;
  return (
    <FormProvider {...form}>
      <Page
        title={isStep ? 'Planned step' : 'Schedule'}
        subtitle={compound.name}
        footer={
          <>
            {error && <Notice tone="danger" message={getErrorMessage(error)} />}
            {hasFieldErrors && <Notice tone="danger" message="Check the marked fields." />}
            <Button
              label={isStep ? 'Save step' : 'Save schedule'}
              isLoading={isLoading}
              onPress={submitForm}
            />
          </>
        }
      >
        {isStep && <EffectiveDateSection />}
        <TypePicker saved={saved} />
        <PatternSection
          unit={compound.unit}
          startDate={edit?.definition.startDate ?? values.startDate}
        />
        <SlotSection />
        {edit && <PreviewCard edit={edit} laterSteps={laterSteps} lastTakenLog={lastTakenLog} />}
        {!isStep && !isFirstSchedule && <EffectiveDateSection />}
        {laterSteps.length > 0 && (
          <ListSection
            title="Planned steps"
            footer="Your edit carries into these steps, except where a step sets its own dose, days or times."
          >
            {laterSteps.map((step) => (
              <PlannedStepRow key={step.effectiveDate} compound={compound} step={step} />
            ))}
          </ListSection>
        )}
        {isFirstSchedule && (
          <Button
            label="No schedule, I take it as needed"
            variant="text"
            onPress={navigation.goBack}
          />
        )}
      </Page>
    </FormProvider>
  );
}
