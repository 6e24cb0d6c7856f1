import { groupPagesByDate } from '@/domain/labImport/groupPagesByDate';
import { mergeExtractions } from '@/domain/labImport/mergeExtractions';
import { parseExtraction, type PageExtraction } from '@/domain/labImport/parseExtraction';

const RESULT = { name: 'Ferritin', value: '<5,0', flag: 'L', unit: 'µg/l', range: '30 - 400' };
const ROW = {
  name: 'Ferritin',
  valueText: '<5,0',
  unit: 'µg/l',
  rangeText: '30 - 400',
  rangeIndex: null,
  printedFlag: 'L',
};
const REPLY = JSON.stringify({
  labName: 'Labor Nord',
  collectionDate: '2027-01-04',
  collectionTime: '08:15',
  results: [RESULT],
});

describe('parseExtraction', () => {
  it.each([
    ['a bare object', REPLY],
    ['a code fence', `\`\`\`json\n${REPLY}\n\`\`\``],
    ['surrounding sentences', `Here it is: ${REPLY} Anything else?`],
  ])('keeps the printed text of %s', (_description, replyText) => {
    expect(parseExtraction(replyText)).toEqual({
      labName: 'Labor Nord',
      date: '2027-01-04',
      time: '08:15',
      rows: [ROW],
    });
  });

  it('accepts numbers, nulls and absent cells', () => {
    const { rows } = parseExtraction('{"results":[{"name":"TSH","value":0,"unit":null}]}');
    expect(rows).toMatchObject([{ valueText: '0', unit: '', rangeText: '', printedFlag: null }]);
  });

  it.each(['04/01/2027', '2027-02-30', 'unknown'])('does not guess the date %s', (text) => {
    expect(parseExtraction(`{"collectionDate":"${text}","results":[]}`).date).toBeNull();
  });

  it('keeps a row with an illegible value and drops a heading', () => {
    const results = [{ name: 'LIPID PANEL' }, { ...RESULT, value: '' }];
    expect(parseExtraction(JSON.stringify({ results })).rows).toEqual([{ ...ROW, valueText: '' }]);
  });

  it('rejects every truncation of a reply', () => {
    for (let length = 0; length < REPLY.length; length += 1) {
      expect(() => parseExtraction(REPLY.slice(0, length))).toThrow('not a complete extraction');
    }
  });

  it.each(['I cannot see an image.', '{"markers":[]}', '{"results":"none"}'])(
    'rejects the reply %s',
    (replyText) => {
      expect(() => parseExtraction(replyText)).toThrow('not a complete extraction');
    },
  );
});

function buildPage(overrides: Partial<PageExtraction> = {}): PageExtraction {
  return { labName: null, date: null, time: null, rows: [ROW], ...overrides };
}

describe('groupPagesByDate', () => {
  it('assigns an undated page to the preceding date, or to the first', () => {
    const dates = [null, '2027-01-04', '2026-10-01', null, '2027-01-04'];
    expect(groupPagesByDate(dates.map((date) => buildPage({ date })))).toEqual([
      { date: '2027-01-04', pageIndexes: [0, 1, 4] },
      { date: '2026-10-01', pageIndexes: [2, 3] },
    ]);
  });

  it('starts no group for the date of a page without results', () => {
    const pages = [buildPage({ date: '2027-01-06', rows: [] }), buildPage({ date: '2027-01-04' })];
    expect(groupPagesByDate(pages)).toEqual([{ date: '2027-01-04', pageIndexes: [0, 1] }]);
  });
});

describe('mergeExtractions', () => {
  it('takes the date from a cover page and reports that page as empty', () => {
    const report = mergeExtractions([buildPage({ date: '2027-01-04', rows: [] }), buildPage()]);
    expect(report).toMatchObject({ date: '2027-01-04', emptyPageIndexes: [0], rows: [ROW] });
  });

  it('drops a repeated row and keeps a different result of the same test', () => {
    const otherRow = { ...ROW, valueText: '41' };
    const { rows } = mergeExtractions([buildPage(), buildPage({ rows: [ROW, otherRow] })]);
    expect(rows).toEqual([ROW, otherRow]);
  });

  it('does not take the time from a page with another date', () => {
    const report = mergeExtractions([
      buildPage({ date: '2027-01-04' }),
      buildPage({ date: '2026-10-01', time: '09:00' }),
    ]);
    expect(report).toMatchObject({ date: '2027-01-04', time: null });
  });
});
