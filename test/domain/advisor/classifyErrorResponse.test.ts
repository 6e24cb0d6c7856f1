import { classifyErrorResponse } from '@/domain/advisor/classifyErrorResponse';

const now = new Date('2027-01-04T07:00:00Z');

function classify(status: number, body: unknown, headers = {}, hasImages = false) {
  const response = { status, headers: new Headers(headers), body: JSON.stringify(body) };
  return classifyErrorResponse(response, { now, hasImages });
}

const buildError = (message: string, fields = {}) => ({ error: { message, ...fields } });

describe('classifyErrorResponse', () => {
  it.each([
    ['invalidKey', 401, { detail: 'Unauthorized' }],
    ['invalidKey', 400, [buildError('API key not valid.')]],
    ['invalidKey', 400, { code: 'Bad argument', error: 'Incorrect API key provided' }],
    ['rateLimited', 429, buildError('Check your quota and billing details')],
    ['rateLimited', 429, buildError('Add credits for more', { code: 'rate_limit_exceeded' })],
    ['dailyLimit', 429, buildError('Quota', { details: [{ quotaId: 'RequestsPerDay' }] })],
    ['noCredit', 429, buildError('Over quota', { type: 'insufficient_quota' })],
    ['noCredit', 400, buildError('Your credit balance is too low')],
    ['noCredit', 403, { error: 'Your team has no credits' }],
    ['noCredit', 402, {}],
    ['requestTooLarge', 413, buildError('Too large', { code: 'rate_limit_exceeded' })],
    ['requestTooLarge', 400, buildError('prompt is too long')],
    ['requestTooLarge', 200, { error: 'Loaded with a context length of only 4096' }],
    ['unknownModel', 404, {}],
    ['unknownModel', 400, { message: 'No such thing', type: 'invalid_model' }],
    ['overloaded', 529, buildError('Overloaded')],
    ['overloaded', 503, buildError('The request took too long')],
    ['providerError', 422, { message: { detail: [] } }],
  ])('reports %s for status %d with %j', (expectedCode, status, body) => {
    expect(classify(status, body).code).toBe(expectedCode);
  });

  it.each([
    [{ 'retry-after': '12' }, {}, 12],
    [{ 'retry-after': '1.5' }, {}, 1.5],
    [{ 'retry-after-ms': '2500', 'retry-after': '9' }, {}, 2.5],
    [{ 'retry-after': 'Mon, 04 Jan 2027 07:01:00 GMT' }, {}, 60],
    [{}, [buildError('Quota', { details: [{ retryDelay: '39s' }] })], 39],
    [{ 'retry-after': 'soon' }, {}, undefined],
  ])('reads the delay from headers %j and body %j', (headers, body, expectedSeconds) => {
    const { code, retryAfterSeconds } = classify(429, body, headers);
    expect([code, retryAfterSeconds]).toEqual(['rateLimited', expectedSeconds]);
  });

  it('classifies an HTML page by its status alone', () => {
    const response = { status: 502, headers: new Headers(), body: '<footer>Credits</footer>' };
    expect(classifyErrorResponse(response, { now, hasImages: false }).code).toBe('overloaded');
  });

  it('reports a server error with a delay as overloaded', () => {
    expect(classify(503, {}, { 'retry-after': '5' })).toEqual({
      code: 'overloaded',
      retryAfterSeconds: 5,
    });
  });

  it.each([
    [true, 'noVision'],
    [false, 'providerError'],
  ])('reads a refusal of images, when hasImages is %s, as %s', (hasImages, expectedCode) => {
    const body = buildError('image input is not supported');
    expect(classify(500, body, {}, hasImages).code).toBe(expectedCode);
  });
});
