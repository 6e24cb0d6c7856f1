import type { Control } from 'react-hook-form';

import type { LabReportFormValues, LabReportInput } from '@/domain/labs/labReportRules';

export type LabFormControl = Control<LabReportFormValues, unknown, LabReportInput>;
