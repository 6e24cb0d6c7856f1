import { runInTransaction } from '@/db/runInTransaction';
import type { BiometricContent } from '@/domain/biometrics/biometric';
import { addDays, toLocalDate } from '@/domain/time/localDate';
import { createBiometric } from '@/services/biometrics.service';
import type { ServiceContext } from '@/services/context';

import type { SampleProfile } from './loadSampleData';

const NOTES: [daysAgo: number, text: string][] = [
  [2, 'Mild nausea, gone by lunch'],
  [10, 'Low appetite, fatigue'],
  [24, 'Small bruise at the injection site'],
  [52, 'Nausea and a headache the day after the dose went up'],
];

/** Deterministic, between -1 and 1. */
function getNoise(seed: number): number {
  return (Math.sin(seed * 12.9898) + Math.sin(seed * 4.1414)) / 2;
}

/** Adds weight, glucose, blood pressure and notes, over 12 weeks (`weekly`) or a year (`stack`). */
export function addSampleBiometrics(context: ServiceContext, profile: SampleProfile): void {
  const today = toLocalDate(context.clock.getNow());
  const historyDays = profile === 'weekly' ? 84 : 364;
  const addEntry = (daysAgo: number, time: string, content: BiometricContent) =>
    createBiometric(context, { ...content, date: addDays(today, -daysAgo), time });

  runInTransaction(context.db, () => {
    for (let daysAgo = 0; daysAgo <= historyDays; daysAgo += 1) {
      // Falls from 1 a year ago to 0 today, fastest in the last months.
      const trend = Math.tanh(daysAgo / 120);
      const noise = getNoise(daysAgo);
      if (daysAgo % 7 === 0) {
        const value = Number((88.4 + trend * 9.4 + noise * 0.5).toFixed(1));
        addEntry(daysAgo, '06:40', { type: 'weight', value, unit: 'kg', text: null });
      }
      if (daysAgo % 4 === 0) {
        const value = Math.round(94 + trend * 15 + noise * 6);
        addEntry(daysAgo, '06:50', { type: 'glucose', value, unit: 'mg/dL', text: null });
      }
      if (daysAgo % 6 === 1) {
        const systolic = Math.round(122 + trend * 13 + noise * 5);
        const diastolic = Math.round(78 + trend * 7 + getNoise(daysAgo * 2) * 3);
        addEntry(daysAgo, '19:15', { type: 'bp', systolic, diastolic, text: null });
      }
    }
    for (const [daysAgo, text] of NOTES) addEntry(daysAgo, '13:10', { type: 'note', text });
  });
}
