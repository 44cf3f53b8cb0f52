import { z } from 'zod';

import { openGateway } from '@/features/forecast/data/korea/gateway/gateway';
import { readPage } from '@/features/forecast/data/korea/gateway/page';
import { ForecastFailure } from '@/features/forecast/domain/forecast-provider';

const KEY = 'secret+part/two==';
// Still the 1st in UTC, so a quota that reset at the wrong midnight would show.
const NOW = Date.parse('2027-03-02T07:30+09:00');

const service = (resultCode, body) =>
  JSON.stringify({ response: { header: { resultCode }, body } });
const serviceXml = (code) =>
  `<response><header><resultCode>${code}</resultCode></header></response>`;
const gatewayXml = (code) =>
  `<OpenAPI_ServiceResponse><cmmMsgHeader><returnReasonCode>${code}</returnReasonCode></cmmMsgHeader></OpenAPI_ServiceResponse>`;
const gatewayJson = (returnReasonCode) =>
  JSON.stringify({ OpenAPI_ServiceResponse: { cmmMsgHeader: { returnReasonCode } } }, null, 1);

const ask = (fetch, key = KEY) => openGateway({ fetch }, key, NOW)('a/b', { name: '중앙로(강원)' });
const answerWith = (status, text) => ask(async () => new Response(text, { status }));

test.each([KEY, encodeURIComponent(KEY)])('the key %s is encoded exactly once', async (key) => {
  const fetch = jest.fn(async () => new Response(service('00')));
  await ask(fetch, key);
  const [url] = fetch.mock.calls[0];
  expect(url).toContain('https://apis.data.go.kr/a/b?serviceKey=secret%2Bpart%2Ftwo%3D%3D&');
  expect(new URL(url).searchParams.get('name')).toBe('중앙로(강원)');
});

test.each([service('03'), serviceXml('03')])('%s is no data, not a failure', async (text) => {
  expect(await answerWith(200, text)).toBeNull();
});

test.each([
  ...['01', '02', '04', '05', '99'].map((code) => ['unavailable', 200, service(code)]),
  ...['10', '11', '12', '20', '21', '31', '32', '33', '34'].map((code) => [
    'refused',
    200,
    service(code),
  ]),
  ['refused', 200, gatewayXml('30')],
  ['refused', 403, gatewayXml('30')],
  ['refused', 403, gatewayJson('30')],
  ['unavailable', 200, gatewayXml('04')],
  ['refused', 401, 'Unauthorized'],
  ['refused', 403, 'Forbidden'],
  ['refused', 400, '<html><h1>Request Blocked</h1></html>'],
  ['throttled', 429, 'API rate limit exceeded'],
  ['unavailable', 500, 'Something broke'],
  ['unavailable', 502, service('00')],
  ['unreadable', 200, '<html>Sign in to this Wi-Fi</html>'],
  ['unreadable', 200, ''],
])('%s: HTTP %d with %j', async (kind, status, text) => {
  await expect(answerWith(status, text)).rejects.toMatchObject({ kind, retryAt: undefined });
});

test.each([
  [200, service('22')],
  [200, gatewayXml('22')],
  [403, gatewayJson('22')],
  [429, 'API token quota exceeded'],
])('a spent quota waits for midnight in Korea: HTTP %d with %j', async (status, text) => {
  await expect(answerWith(status, text)).rejects.toMatchObject({
    kind: 'throttled',
    retryAt: Date.parse('2027-03-03T00:00+09:00'),
  });
});

test.each([
  ['a network error', (url) => Promise.reject(new TypeError(`Cannot load ${url}`))],
  ['an error page', async (url) => new Response(`No route for ${url}`, { status: 404 })],
])('the key stays out of the failure when %s quotes the URL', async (_, fetch) => {
  const failure = await ask(fetch).catch((error) => error);
  expect(failure).toBeInstanceOf(ForecastFailure);
  expect(JSON.stringify(failure, Object.getOwnPropertyNames(failure))).not.toContain('secret');
});

describe('a page', () => {
  const row = z.object({ n: z.number() });

  test.each([
    [[{ n: 1 }], [{ n: 1 }]],
    [{ item: [{ n: 1 }] }, [{ n: 1 }]],
    [{ item: { n: 1 } }, [{ n: 1 }]],
    ['', []],
    [[null, { n: 'one' }, { n: 2 }], [{ n: 2 }]],
  ])('with the items %j has the rows %j, whatever its count says', (items, rows) => {
    expect(readPage(service('00', { items, totalCount: 0 }), row).rows).toEqual(rows);
  });

  test.each([
    service('00'),
    serviceXml('00'),
    service('00', { items: [], totalCount: 0 }).slice(0, -9),
  ])('cannot be read from %s', (text) => {
    expect(() => readPage(text, row)).toThrow('Forecast unreadable');
  });
});
