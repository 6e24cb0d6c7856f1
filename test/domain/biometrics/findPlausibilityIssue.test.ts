import { findPlausibilityIssue } from '@/domain/biometrics/findPlausibilityIssue';

it.each([
  [{ type: 'weight', value: 72, unit: 'kg' }, null],
  [{ type: 'weight', value: 420, unit: 'lb' }, null],
  [{ type: 'weight', value: 720, unit: 'kg' }, 'tooHigh'],
  [{ type: 'weight', value: 7.2, unit: 'kg' }, 'tooLow'],
  [{ type: 'glucose', value: 5.4, unit: 'mmol/L' }, null],
  [{ type: 'glucose', value: 5.4, unit: 'mg/dL' }, 'tooLow'],
  [{ type: 'glucose', value: 95, unit: 'mmol/L' }, 'tooHigh'],
  [{ type: 'bp', systolic: 121, diastolic: 78 }, null],
  [{ type: 'bp', systolic: 78, diastolic: 121 }, 'diastolicNotBelowSystolic'],
  [{ type: 'bp', systolic: 1210, diastolic: 78 }, 'tooHigh'],
] as const)('classifies %j as %s', (measurement, expectedIssue) => {
  expect(findPlausibilityIssue(measurement)).toBe(expectedIssue);
});
