import type { Preferences } from '@/domain/preferences/preferences';
import type { ReportRequest, ReportSection } from '@/domain/report/report';
import type { LocalDate } from '@/domain/time/localDate';

import type { Formatter } from '../createFormatter';

export interface ReportOptions extends ReportRequest {
  today: LocalDate;
  formatter: Formatter;
  preferences: Preferences;
  pageMarginPoints: number;
}

export const REPORT_SECTION_TITLES: Record<ReportSection, string> = {
  protocol: 'Protocol',
  adherence: 'Adherence',
  charts: 'Charts',
  labs: 'Labs',
  notes: 'Notes',
};
