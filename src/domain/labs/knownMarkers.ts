import type { UnitConversions } from './labUnits';

export interface KnownMarker {
  name: string;
  /** Other printed names, separated by `|`. Case, accents and punctuation do not matter. */
  aliases: string;
  conversions?: UnitConversions;
}

const BASE_UNIT = { factor: 1 };
const FREE_TESTOSTERONE_UNITS = {
  'pmol/l': BASE_UNIT,
  'nmol/l': { factor: 1000 },
  'pg/ml': { factor: 3.47 },
  'ng/dl': { factor: 34.7 },
};

function buildMassConversions(mmolPerMgDl: number): UnitConversions {
  return {
    'mmol/l': BASE_UNIT,
    'mg/dl': { factor: mmolPerMgDl },
    'g/l': { factor: mmolPerMgDl * 100 },
  };
}

const CHOLESTEROL_UNITS = buildMassConversions(0.02586);

/** Names and unit factors only. Reference ranges always come from the report. */
export const KNOWN_MARKERS: KnownMarker[] = [
  {
    name: 'Testosterone, total',
    aliases:
      'Testosterone|Total testosterone|Testosterone, total, MS|Testosterone, total, LC/MS|Testosterone, serum|Serum testosterone|Serum testosterone level|Testosteron|Testosteron gesamt|Testostérone totale',
    conversions: {
      'nmol/l': BASE_UNIT,
      'ng/dl': { factor: 1 / 28.84 },
      'ng/ml': { factor: 100 / 28.84 },
    },
  },
  // The two free-testosterone methods give values on different scales and must stay apart.
  {
    name: 'Testosterone, free',
    aliases: 'Free testosterone',
    conversions: FREE_TESTOSTERONE_UNITS,
  },
  {
    name: 'Testosterone, free (direct)',
    aliases: 'Free testosterone (direct)',
    conversions: FREE_TESTOSTERONE_UNITS,
  },
  {
    name: 'Estradiol',
    aliases: 'Oestradiol|Œstradiol|Östradiol|E2|Estradiol (E2)|Serum oestradiol level',
    conversions: { 'pmol/l': BASE_UNIT, 'pg/ml': { factor: 3.671 } },
  },
  {
    name: 'Progesterone',
    aliases: 'Progesteron|Serum progesterone level',
    conversions: { 'nmol/l': BASE_UNIT, 'ng/ml': { factor: 3.18 } },
  },
  {
    name: 'Glucose',
    aliases: 'Glucose, serum|Glukose|Glukose im Serum|Glycémie|Glycémie à jeun',
    conversions: buildMassConversions(0.0555),
  },
  {
    name: 'HbA1c',
    aliases:
      'Hemoglobin A1c|Haemoglobin A1c|HgbA1c|A1c|Haemoglobin A1c level - IFCC standardised|Hémoglobine glyquée',
    conversions: { '%': BASE_UNIT, 'mmol/mol': { factor: 0.09148, offset: 2.152 } },
  },
  {
    name: 'Cholesterol, total',
    aliases: 'Cholesterol|Total cholesterol|Serum cholesterol level|Cholesterin|Cholesterin gesamt',
    conversions: CHOLESTEROL_UNITS,
  },
  {
    name: 'LDL cholesterol',
    aliases:
      'LDL|LDL-C|LDL Chol Calc (NIH)|LDL cholesterol (calculated)|LDL-Cholesterin|Cholestérol LDL',
    conversions: CHOLESTEROL_UNITS,
  },
  {
    name: 'HDL cholesterol',
    aliases: 'HDL|HDL-C|HDL-Cholesterin|Cholestérol HDL',
    conversions: CHOLESTEROL_UNITS,
  },
  {
    name: 'Triglycerides',
    aliases: 'TG|Triglyceride|Triglyzeride',
    conversions: buildMassConversions(0.01129),
  },
  {
    name: 'Hematocrit',
    aliases: 'Haematocrit|Hämatokrit|Hématocrite|HCT|Hematocrit (HCT)',
    conversions: { 'l/l': BASE_UNIT, '%': { factor: 0.01 } },
  },
  {
    name: 'Creatinine',
    aliases: 'Cr|Kreatinin|Creatinine, serum|Serum creatinine level',
    conversions: { 'umol/l': BASE_UNIT, 'mg/dl': { factor: 88.4 } },
  },
  {
    name: 'Hemoglobin',
    aliases: 'Haemoglobin|Hämoglobin|Hémoglobine|Hb|Hgb',
    conversions: { 'g/l': BASE_UNIT, 'g/dl': { factor: 10 } },
  },
  { name: 'ALT', aliases: 'ALT (SGPT)|SGPT|GPT|ALAT|Alanine aminotransferase' },
  { name: 'AST', aliases: 'AST (SGOT)|SGOT|GOT|ASAT|Aspartate aminotransferase' },
  { name: 'SHBG', aliases: 'Sex hormone binding globulin|Sex Horm Binding Glob, Serum' },
  { name: 'PSA', aliases: 'PSA, total|Prostate specific antigen|Prostate Specific Ag' },
  { name: 'TSH', aliases: 'Thyroid stimulating hormone|Serum TSH level' },
  { name: 'LH', aliases: 'Luteinizing hormone|Luteinising hormone' },
  { name: 'FSH', aliases: 'Follicle stimulating hormone' },
  {
    name: 'IGF-1',
    aliases: 'IGF-I|IGF1|Insulin-like growth factor 1|Insulin-like growth factor I',
  },
  {
    name: 'C-reactive protein',
    aliases: 'CRP',
    conversions: { 'mg/l': BASE_UNIT, 'mg/dl': { factor: 10 } },
  },
];
