import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactNode } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';

import { useFeatureAccess } from '@/components/billing/useFeatureAccess';
import { Button } from '@/components/Button';
import { createResolver } from '@/components/form/createResolver';
import { FieldError } from '@/components/form/FieldError';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { useToasts } from '@/components/overlays/ToastProvider';
import { SectionTitle } from '@/components/SectionTitle';
import {
  createLabReportFormSchema,
  EMPTY_LAB_ROW,
  isBlankRow,
  resolveDecimalSeparator,
  type LabReportFormValues,
  type LabReportInput,
} from '@/domain/labs/labReportRules';
import { Page } from '@/layouts/Page.layout';
import { getErrorMessage } from '@/store/errors';
import { useLocaleSettings, useTodayDate } from '@/store/hooks';

import { DecimalSeparatorField } from './DecimalSeparatorField';
import { LabRowEditor } from './LabRowEditor';
import { ReportFields } from './ReportFields';

interface LabReportFormProps {
  title: string;
  initialValues: LabReportFormValues;
  /** Stays above the scrolling form, such as the page that the rows were read from. */
  pinned?: ReactNode;
  /** Scrolls with the form, above its fields. */
  header?: ReactNode;
  /** True when leaving would lose `initialValues`, as it would after an extraction. */
  isUnsaved?: boolean;
  /** Resolves to the saved report's id, or to null to stay on the form. A rejection is shown. */
  onSubmit: (input: LabReportInput) => Promise<string | null>;
  /** Navigate here: the form no longer asks before leaving. */
  onSaved: (reportId: string) => void;
}

/** The editable review table, as a whole page. */
export function LabReportForm({
  title,
  initialValues,
  pinned,
  header,
  isUnsaved = false,
  onSubmit,
  onSaved,
}: LabReportFormProps) {
  const today = useTodayDate();
  const localeSeparator = useLocaleSettings().decimalSeparator;
  const { requireAccess } = useFeatureAccess();
  const { showToast } = useToasts();
  const { control, clearErrors, formState, getValues, handleSubmit, setError, setValue } = useForm({
    resolver: createResolver(createLabReportFormSchema(today, localeSeparator)),
    defaultValues: initialValues,
  });
  const { fields, append, insert, remove } = useFieldArray({ control, name: 'rows' });
  // `compute` renders the form again only when its result changes, not on every keystroke.
  const { separator, ambiguousNumber, hasResults } = useWatch({
    control,
    compute: (values: LabReportFormValues) => ({
      ...resolveDecimalSeparator(values, localeSeparator),
      hasResults: !values.rows.every(isBlankRow),
    }),
  });
  // An edit validates only its own field, which would leave these form-level errors on screen.
  useEffect(() => clearErrors('rows'), [hasResults, clearErrors]);
  useEffect(() => clearErrors('decimalSeparator'), [separator, clearErrors]);
  const { errors, isDirty, isSubmitting } = formState;
  const allowLeaving = useDiscardGuard(isDirty || isUnsaved);

  async function saveReport(input: LabReportInput) {
    if (!requireAccess('labs')) return;
    try {
      const reportId = await onSubmit(input);
      if (reportId === null) return;
      allowLeaving();
      showToast({ message: 'Report saved' });
      onSaved(reportId);
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  }

  function removeRow(index: number) {
    const row = { ...getValues(`rows.${index}`) };
    remove(index);
    if (isBlankRow(row)) return;
    showToast({
      message: `${row.name || 'Result'} removed`,
      action: { label: 'Undo', onPress: () => insert(index, row, { shouldFocus: false }) },
    });
  }

  const footerError =
    errors.root?.message ??
    errors.rows?.message ??
    errors.decimalSeparator?.message ??
    (Object.keys(errors).length > 0 ? 'Check the marked fields.' : undefined);

  return (
    <Page
      title={title}
      pinned={pinned}
      footer={
        <>
          <FieldError message={footerError} />
          <Button label="Save report" isLoading={isSubmitting} onPress={handleSubmit(saveReport)} />
        </>
      }
    >
      {header}
      <ReportFields control={control} />
      <SectionTitle title="Results, as printed on the report" />
      {fields.map(({ id }, index) => (
        <LabRowEditor
          key={id}
          control={control}
          setValue={setValue}
          index={index}
          decimalSeparator={separator}
          onRemove={() => removeRow(index)}
        />
      ))}
      {ambiguousNumber && (
        <DecimalSeparatorField
          control={control}
          separator={separator}
          ambiguousNumber={ambiguousNumber}
        />
      )}
      <Button
        label="Add result"
        icon={Plus}
        variant="secondary"
        onPress={() => append(EMPTY_LAB_ROW, { focusName: `rows.${fields.length}.name` })}
      />
    </Page>
  );
}
