/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createHttpShopSource } from '../httpShopSource';

const SHOP = { placeId: 'a1', name: 'Köderkiste', lat: 48.2, lon: 11.6, address: 'Seeweg 48' };

let server;
afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function requestShops(handleRequest, timeoutMs) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}/shops`;
  return createHttpShopSource(url, timeoutMs).nearby(48.13743, 11.57549, 25);
}

function replyWith(body, status = 200) {
  return jest.fn((_request, response) => response.writeHead(status).end(JSON.stringify(body)));
}

test('returns the shops of a valid reply', async () => {
  expect(await requestShops(replyWith([{ ...SHOP, phone: 'ignored' }]))).toEqual([SHOP]);
});

test('sends only the centre of the cell and the radius', async () => {
  const handleRequest = replyWith([]);

  await requestShops(handleRequest);

  expect(handleRequest.mock.calls[0][0].url).toBe('/shops?lat=48.159&lon=11.594&radiusKm=25');
});

test.each([
  ['an error status', replyWith([], 503), /503/],
  ['a login page', replyWith('<html>Sign in</html>'), /expected array/],
  ['a shop off the globe', replyWith([{ ...SHOP, lat: 91 }]), /too_big/],
  ['more than 200 shops', replyWith(Array(201).fill(SHOP)), /too_big/],
])('rejects %s', async (_name, handleRequest, expectedMessage) => {
  await expect(requestShops(handleRequest)).rejects.toThrow(expectedMessage);
});

test('rejects when the server does not reply', async () => {
  await expect(requestShops(() => {}, 50)).rejects.toThrow(/timeout/);
});
