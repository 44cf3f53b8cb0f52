import { createNorwayProvider } from '@/features/forecast/data/norway/norway-provider';
import { DAY, HOUR, MINUTE } from '@/lib/time';

import { sampleResponse } from '../../../../../test/fake-world';
import { at } from '../../../../../test/situations';

const now = at(6);
const position = { lat: 59.912734, lon: -0.00001 };
const lastModified = new Date(now).toUTCString();
const userAgent = 'Coatcheck/1.0.0 team@example.org';

const fetch = jest.fn();
const load = (time = now, held) =>
  createNorwayProvider({ fetch, userAgent }).load({ position, now: time, held });
const answer = (body, init) => fetch.mockImplementation(async () => new Response(body, init));
const body = () => sampleResponse('api.met.no', now).text();

beforeEach(() => fetch.mockReset().mockImplementation(async (url) => sampleResponse(url, now)));

test('names itself, sends no cookies, and keeps to four decimals', async () => {
  await load();
  expect(fetch).toHaveBeenCalledWith(
    'https://api.met.no/weatherapi/locationforecast/2.0/compact?lat=59.9127&lon=0',
    expect.objectContaining({ headers: { 'User-Agent': userAgent }, credentials: 'omit' }),
  );
});

test('asks nothing before Expires, then asks only for what has changed', async () => {
  const held = await load();
  expect((await load(now + 29 * MINUTE, held)).hours).toEqual([]);
  expect(fetch).toHaveBeenCalledTimes(1);

  await load(now + 30 * MINUTE, held);
  expect(fetch.mock.calls[1][1].headers['If-Modified-Since']).toBe(lastModified);
});

test('a browser sends no headers, which would need a preflight', async () => {
  const held = await load();
  await createNorwayProvider({ fetch }).load({ position, now: now + HOUR, held });
  expect(fetch.mock.calls[1][1].headers).toEqual({});
});

test('a far Expires holds for an hour, and not at all once the clock is set back', async () => {
  answer(await body(), { headers: { Expires: new Date(now + 90 * DAY).toUTCString() } });
  const held = await load();
  expect(held.receipt.expiresAt).toBe(now + HOUR);
  await load(now - 3 * HOUR, held);
  expect(fetch).toHaveBeenCalledTimes(2);
});

test('a 304 keeps the forecast and waits half an hour', async () => {
  const held = await load();
  answer(null, { status: 304 });
  const receipt = { expiresAt: now + 90 * MINUTE, lastModified };
  expect(await load(now + HOUR, held)).toEqual({ hours: [], days: [], receipt });
});

test('a 203 is used and logged', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  answer(await body(), { status: 203 });
  expect((await load()).hours[0].time).toBe(now);
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('retiring'));
});

test.each([
  [403, 'refused'],
  [429, 'throttled'],
  [500, 'unavailable'],
  [503, 'unavailable'],
])('a %i is %s', async (status, kind) => {
  answer(await body(), { status });
  await expect(load()).rejects.toMatchObject({ kind });
});

test('Retry-After is passed on', async () => {
  answer('', { status: 429, headers: { 'Retry-After': '3600' } });
  await expect(load()).rejects.toMatchObject({ retryAt: now + HOUR });
});

test('a reply over 2 MB is refused, with or without a stated length', async () => {
  answer((await body()).padEnd(2_000_001));
  await expect(load()).rejects.toMatchObject({ kind: 'unreadable' });
  answer(await body(), { headers: { 'Content-Length': '2000001' } });
  await expect(load()).rejects.toMatchObject({ kind: 'unreadable' });
});

test('gives up after 8 seconds', async () => {
  jest.useFakeTimers();
  fetch.mockImplementation(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const onFailure = jest.fn();
  load().catch(onFailure);
  await jest.advanceTimersByTimeAsync(7_999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ kind: 'unreachable' }));
});

test('times out when the body download ignores the abort signal', async () => {
  jest.useFakeTimers();
  fetch.mockResolvedValue({
    status: 200,
    headers: new Headers(),
    text: () => new Promise(() => {}),
  });
  const failure = load().catch((error) => error);

  await jest.advanceTimersByTimeAsync(8_000);

  expect(await failure).toMatchObject({ kind: 'unreachable' });
});
