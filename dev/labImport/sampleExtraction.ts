const ROWS = [
  ['Testosterone, Total', '642', '', 'ng/dL', '264-916'],
  ['Estradiol', '31.4', '', 'pg/mL', '7.6-42.6'],
  ['Hematocrit', '51.8', 'High', '%', '37.5-51.0'],
  ['Hemoglobin A1c', '5.3', '', '%', '4.8-5.6'],
  ['Vitamin D, 25-Hydroxy', '24.1', 'Low', 'ng/mL', '30.0-100.0'],
  ['C-Reactive Protein', '<0.5', '', 'mg/L', '<3.0'],
] as const;

/** An invented lab report, which the preview's camera shows and the demo provider transcribes. */
export const SAMPLE_LAB_REPORT = {
  labName: 'Sample Laboratory',
  collectionDate: '2026-12-29',
  collectionTime: '08:15',
  results: ROWS.map(([name, value, flag, unit, range]) => ({ name, value, flag, unit, range })),
};

export const SAMPLE_EXTRACTION_REPLY = JSON.stringify(SAMPLE_LAB_REPORT, null, 1);
