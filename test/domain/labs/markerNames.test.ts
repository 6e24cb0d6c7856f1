import { KNOWN_MARKERS } from '@/domain/labs/knownMarkers';
import { createUnitConverter, getUnitKey } from '@/domain/labs/labUnits';
import { findKnownMarker, getMarkerKey } from '@/domain/labs/markerNames';

describe('getMarkerKey', () => {
  it.each([
    ['TESTOSTERONE, TOTAL, MS', 'Serum testosterone level'],
    ['LDL-CHOLESTEROL', 'LDL Chol Calc (NIH)'],
    ['HEMATOCRIT', 'Hématocrite'],
    ['Glycémie à jeun', 'Glukose'],
    ['Vitamin  D', 'VITAMIN D'],
  ])('joins %s and %s', (firstName, secondName) => {
    expect(getMarkerKey(firstName)).toBe(getMarkerKey(secondName));
  });

  it.each([
    ['VLDL cholesterol', 'LDL cholesterol'],
    ['Non-HDL cholesterol', 'HDL cholesterol'],
    ['TESTOSTERONE, FREE', 'Free Testosterone(Direct)'],
    ['Lymphocytes %', 'Lymphocytes'],
    ['Testosterrone', 'Testosterone'],
  ])('keeps %s and %s apart', (firstName, secondName) => {
    expect(getMarkerKey(firstName)).not.toBe(getMarkerKey(secondName));
  });

  it('assigns no alias to two markers', () => {
    for (const marker of KNOWN_MARKERS) {
      for (const alias of marker.aliases.split('|')) expect(findKnownMarker(alias)).toBe(marker);
    }
  });
});

describe('unit conversion', () => {
  function createConverter(name: string, sourceUnit: string, targetUnit: string) {
    return createUnitConverter(sourceUnit, targetUnit, findKnownMarker(name)?.conversions ?? {});
  }

  it.each([
    ['Testosterone', 500, 'ng/dL', 17.3, 'nmol/l'],
    ['Free testosterone', 10, 'pg/mL', 34.7, 'pmol/L'],
    ['Estradiol', 30, 'ng/L', 110.1, 'pmol/L'],
    ['Glucose', 0.9, 'g/L', 90, 'mg/dL'],
    ['HbA1c', 48, 'mmol/mol', 6.5, '% of total Hgb'],
    ['HbA1c', 6.5, '%', 47.5, 'mmol/mol'],
    ['LDL', 100, 'mg/dL', 2.6, 'mmol/L'],
    ['TG', 150, 'mg/dL', 1.7, 'mmol/L'],
    ['Hematocrit', 0.45, 'L/L', 45, '%'],
    ['Creatinine', 1, 'mg/dl', 88.4, 'µmol/L'],
    ['Progesterone', 10, 'ng/mL', 31.8, 'nmol/L'],
  ])('converts %s %d %s to %d %s', (name, value, sourceUnit, expectedValue, targetUnit) => {
    expect(createConverter(name, sourceUnit, targetUnit)?.(value)).toBeCloseTo(expectedValue, 1);
  });

  it('has no converter for an unlisted pair', () => {
    expect(createConverter('Vitamin D', 'ng/mL', 'nmol/L')).toBeNull();
  });

  it('treats G/l as a count and not as grams', () => {
    expect(getUnitKey('G/l')).toBe(getUnitKey('x10E3/uL'));
    expect(getUnitKey('G/l')).not.toBe(getUnitKey('g/l'));
  });
});
