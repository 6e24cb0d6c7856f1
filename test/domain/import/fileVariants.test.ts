import { readSpreadsheet } from '@/domain/import/file/readSpreadsheet';
import { MAX_SPREADSHEET_BYTES, MAX_SPREADSHEET_ROWS } from '@/domain/limits';

import { DOSE_HEADER, joinLines, readFile } from '../../support/importFile';

const ROWS = [
  ['compound', 'taken_at_iso', 'amount', 'unit', 'status', 'site', 'note'],
  ['Œstradiol', '2027-01-14T08:00:00+01:00', '4.5', 'mg', 'taken', 'Épaule', 'légère douleur'],
  ['BPC-157', '2027-01-15T08:00:00+01:00', '250', 'µg', 'skipped', '', ''],
];
const joinRows = (rows: string[][], delimiter = ',') =>
  joinLines(...rows.map((cells) => cells.join(delimiter)));
const CLEAN_TEXT = joinRows(ROWS);
const quoteCells = (rows: string[][]) => rows.map((cells) => cells.map((cell) => `"${cell}"`));

function readContent(content: string | Uint8Array) {
  const { records, ...problems } = readFile(content);
  return { ...problems, records: records.map((record) => ({ ...record, lineNumber: 0 })) };
}

describe('a file saved another way', () => {
  it('has two records when clean', () => {
    expect(readFile(CLEAN_TEXT).records).toMatchObject([
      { compound: 'Œstradiol', takenAt: '2027-01-14T07:00:00.000Z', amountMicros: 4_500_000 },
      { compound: 'BPC-157', unit: 'mcg', status: 'skipped', note: null },
    ]);
  });

  it.each<[string, string | Uint8Array]>([
    ['CRLF', CLEAN_TEXT.replaceAll('\n', '\r\n')],
    ['CR', CLEAN_TEXT.replaceAll('\n', '\r')],
    ['mixed line ends', CLEAN_TEXT.replace('\n', '\r\n')],
    ['a byte-order mark', `\ufeff${CLEAN_TEXT}`],
    ['UTF-16', Buffer.from(`\ufeff${joinRows(ROWS, '\t')}`, 'utf16le')],
    ['Windows-1252', Buffer.from(CLEAN_TEXT.replace('Œ', '\x8c'), 'latin1')],
    ['decomposed accents', CLEAN_TEXT.normalize('NFD')],
    ['semicolons and decimal commas', joinRows(ROWS, ';').replace('4.5', '4,5')],
    ['a quoted decimal comma', CLEAN_TEXT.replace('4.5', '"4,5"')],
    ['a separator line', `sep=;\n${joinRows(ROWS, ';')}`],
    ['spaces before quoted cells', joinRows(quoteCells(ROWS), ', ')],
    ['reversed columns', joinRows(ROWS.map((cells) => cells.toReversed()))],
    ['an extra column', joinRows(ROWS.map((cells, index) => [`batch ${index}`, ...cells]))],
    ['headers as words', CLEAN_TEXT.replace('compound,taken_at_iso', 'MEDICATION, Taken At')],
    ['title and metadata rows', `My log\nDate,2027-01-20\n\n${CLEAN_TEXT}`],
    ['empty and summary rows', `${CLEAN_TEXT},,,,,,\n \nTotal,,254.5,,,,\n`],
    ['a repeated header', joinRows([0, 1, 0, 2].map((index) => ROWS[index] ?? []))],
    ['a code fence', `\`\`\`csv\n${CLEAN_TEXT}\`\`\`\n`],
    ['units beside the numbers', CLEAN_TEXT.replace('4.5', '4.5 mg').replace('250', '250mcg')],
    ['an exponent', CLEAN_TEXT.replace('250', '2.500E+02')],
    ['full-width digits', CLEAN_TEXT.replace('250', '２５０')],
    ['keywords in another case', CLEAN_TEXT.replace(',mg,taken', ',MG.,Taken')],
    ['a trailing separator', CLEAN_TEXT.replaceAll('\n', ',\n')],
  ])('gives the same records with %s', (_name, content) => {
    expect(readContent(content)).toEqual(readContent(CLEAN_TEXT));
  });
});

describe('rows', () => {
  const buildRow = (note: string) => `A,2027-01-04 08:00,1,mg,taken,,${note}`;

  it('numbers lines as the file does, across empty lines and multi-line cells', () => {
    const text = joinLines('Title', DOSE_HEADER, buildRow('"one\ntwo"'), '', 'A,never,1,mg');
    expect(readFile(text).rejectedRows).toMatchObject([{ lineNumber: 6 }]);
  });

  it('keeps the rows below an unmatched quote', () => {
    const text = joinLines(DOSE_HEADER, buildRow('"ouch'), buildRow('1" needle'));
    expect(readFile(text).records).toMatchObject([{ note: '"ouch' }, { note: '1" needle' }]);
  });

  it.each([
    ['a note', joinLines(DOSE_HEADER, buildRow('sore, briefly'))],
    ['a decimal', joinLines('Date,Weight (kg),Note', '2027-01-04,82,4,')],
  ])('rejects a row that an unquoted comma in %s has shifted', (_name, text) => {
    expect(readFile(text)).toMatchObject({
      records: [],
      rejectedRows: [{ lineNumber: 2, reason: expect.stringContaining('more values') }],
    });
  });

  it.each(['Weight', 'Weight (lb)'])('reads a row of units below the header %s', (header) => {
    const { records } = readFile(joinLines(`Date,${header}`, ',(lb)', '2027-01-04,180'));
    expect(records).toMatchObject([{ content: { value: 180, unit: 'lb' } }]);
  });

  it('treats the first row of a file without a header as data', () => {
    const bytes = Buffer.from(joinLines('2027-01-04;82,4', '2027-01-05;82,1'));
    expect(readSpreadsheet(bytes)).toMatchObject({
      headers: ['', ''],
      rows: [{ cells: ['2027-01-04', '82,4'] }, { cells: ['2027-01-05', '82,1'] }],
    });
  });
});

describe('a file that cannot be read', () => {
  it.each([
    ['a workbook or zip', Buffer.from('PK\x03\x04rest'), 'Save As, CSV'],
    ['an old workbook', Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 0xa1]), 'Save As, CSV'],
    ['a PDF', Buffer.from('%PDF-1.7'), 'This is a PDF'],
    ['a backup', Buffer.from('{"version":1}'), 'use Restore'],
    ['an empty file', Buffer.from(''), 'no rows'],
    ['only a header', Buffer.from(DOSE_HEADER), 'no rows'],
    ['too many bytes', new Uint8Array(MAX_SPREADSHEET_BYTES + 1), 'over 20 MB'],
    ['too many rows', Buffer.from(`a,b${'\n1,2'.repeat(MAX_SPREADSHEET_ROWS + 1)}`), '200,000'],
  ])('says what to do about %s', (_name, bytes, expectedText) => {
    expect(() => readSpreadsheet(bytes)).toThrow(
      expect.objectContaining({ userMessage: expect.stringContaining(expectedText) }),
    );
  });
});
