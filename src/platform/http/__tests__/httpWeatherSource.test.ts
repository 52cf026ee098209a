/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createTestRuntime } from '../../../../test/support/testRuntime';
import { getStoredConditions } from '../../../db/conditionsRepository';
import { refreshWeather } from '../../../services/refreshWeather';
import { createHttpWeatherSource } from '../httpWeatherSource';

const LOCATION = { lat: 47.912345, lon: 11.298765, capitalOf: null };
const READING = {
  tempC: 21.5,
  pressureHpa: 1020,
  pressureTrend3h: 0.4,
  windKmh: 8,
  windDir: 90,
  cloudPct: 10,
};

let server;
let url;
let requests;
let handleRequest;

function replyWith(body, statusCode = 200) {
  return response =>
    response
      .writeHead(statusCode, { 'Content-Type': 'application/json' })
      .end(typeof body === 'string' ? body : JSON.stringify(body));
}

async function stopServer() {
  server.closeAllConnections();
  await new Promise(resolve => server.close(resolve));
}

/** The cache holds the fixed reading, and further requests go to the loopback server. */
async function createRuntimeWithCache(timeoutMs) {
  const runtime = await createTestRuntime();
  await refreshWeather(runtime, LOCATION);
  return { ...runtime, weatherSource: createHttpWeatherSource(url, timeoutMs) };
}

async function expectFailureToKeepCache(runtime, expectedError) {
  const stored = await getStoredConditions(runtime.userDatabase);
  await expect(refreshWeather(runtime, LOCATION)).rejects.toThrow(expectedError);
  expect(stored.weather.tempC).toBe(14);
  expect(await getStoredConditions(runtime.userDatabase)).toEqual(stored);
}

beforeEach(async () => {
  requests = [];
  handleRequest = replyWith(READING);
  server = createServer((request, response) => {
    requests.push(request);
    handleRequest(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${server.address().port}/weather`;
});

afterEach(stopServer);

test('a valid reply replaces the cache, and unknown fields are ignored', async () => {
  const runtime = await createRuntimeWithCache();
  handleRequest = replyWith({ ...READING, humidityPct: 80 });

  await refreshWeather(runtime, LOCATION);

  expect((await getStoredConditions(runtime.userDatabase)).weather).toMatchObject(READING);
});

test('the request carries the grid cell and no identifier', async () => {
  await createHttpWeatherSource(url).fetchCurrent(LOCATION.lat, LOCATION.lon);

  expect(requests.map(request => request.url)).toEqual(['/weather?lat=47.934&lon=11.275']);
  expect(Object.keys(requests[0].headers).sort()).toEqual([
    'accept',
    'accept-encoding',
    'connection',
    'host',
    'user-agent',
  ]);
});

test.each([
  ['status 500', replyWith(READING, 500), /500/],
  ['truncated JSON', replyWith('{"tempC": 2'), /expected object/],
  ['a login page', replyWith('<html>Sign in</html>'), /expected object/],
  ['a missing field', replyWith({ ...READING, windKmh: undefined }), /windKmh/],
  ['a number as text', replyWith({ ...READING, tempC: '21' }), /tempC/],
  ['a temperature in kelvin', replyWith({ ...READING, tempC: 294 }), /tempC/],
  ['a pressure in pascals', replyWith({ ...READING, pressureHpa: 102_000 }), /pressureHpa/],
  ['a negative wind speed', replyWith({ ...READING, windKmh: -1 }), /windKmh/],
  ['a cloud cover above 100', replyWith({ ...READING, cloudPct: 101 }), /cloudPct/],
])('%s keeps the cache', async (_name, reply, expectedError) => {
  handleRequest = reply;

  await expectFailureToKeepCache(await createRuntimeWithCache(), expectedError);
});

test('a timeout keeps the cache', async () => {
  handleRequest = () => {};

  await expectFailureToKeepCache(await createRuntimeWithCache(50), /timeout/);
});

test('a refused connection keeps the cache', async () => {
  const runtime = await createRuntimeWithCache();
  await stopServer();

  await expectFailureToKeepCache(runtime, /ECONNREFUSED/);
});

test('a reply to an aborted refresh keeps the cache', async () => {
  const runtime = await createRuntimeWithCache();

  await refreshWeather(runtime, LOCATION, AbortSignal.abort());

  expect((await getStoredConditions(runtime.userDatabase)).weather.tempC).toBe(14);
});
