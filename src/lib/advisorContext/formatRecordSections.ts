import type { MemoryContent } from '@/domain/advisor/memoryItem';
import type { Biometric } from '@/domain/biometrics/biometric';
import type { DisplayUnits } from '@/domain/biometrics/biometricUnits';
import type { ParsedLabRow } from '@/domain/labs/labReport';
import type { LocalDate } from '@/domain/time/localDate';

import { BIOMETRIC_LABELS, formatBiometric } from '../formatBiometric';
import { formatLabResult } from '../formatLab';
import { contextFormatter, formatSection, joinFacts, quoteNote, quoteText } from './formatSection';

const MAX_LABS_LENGTH = 2_500;
const MAX_BIOMETRICS_LENGTH = 1_500;
const MAX_MEMORY_LENGTH = 4_000;

type DatedLabRow = ParsedLabRow & { date: LocalDate };

function isFlagged({ flag }: DatedLabRow): boolean {
  return flag === 'low' || flag === 'high';
}

/** Flagged results come first, so that the length limit drops normal ones. */
export function formatLabsSection(results: readonly DatedLabRow[]): string {
  const items = [...results.filter(isFlagged), ...results.filter((row) => !isFlagged(row))].map(
    (row) =>
      joinFacts(
        `${row.date} ${quoteText(row.name)} ${quoteText(formatLabResult(row))}`,
        row.rangeText && `range ${quoteText(row.rangeText)}`,
        row.flag !== 'unknown' && row.flag,
      ),
  );
  return formatSection('Labs, flagged against each report’s own range', items, MAX_LABS_LENGTH);
}

export function formatBiometricsSection(entries: readonly Biometric[], units: DisplayUnits) {
  const items = entries.map((entry) => {
    const value = entry.type === 'note' ? '' : formatBiometric(entry, units, contextFormatter);
    const content = joinFacts(value, entry.text && quoteNote(entry.text));
    return `${entry.localDate} ${BIOMETRIC_LABELS[entry.type]} ${content}`;
  });
  return formatSection('Biometrics (a selection)', items, MAX_BIOMETRICS_LENGTH);
}

export function formatMemorySection(memoryItems: readonly MemoryContent[]): string {
  const items = memoryItems.map(({ kind, text }) => `${kind} ${quoteText(text)}`);
  return formatSection('Saved memory, newest first', items, MAX_MEMORY_LENGTH);
}
