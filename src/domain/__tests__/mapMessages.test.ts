import fc from 'fast-check';
import { parseMapAppMessage, parseMapPageMessage } from '../mapMessages';

const position = { lat: 47.9, lon: 12.4 };

test('any spot name survives the message unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), name => {
      const message = { type: 'setSpots', spots: [{ ...position, id: '1', name, rating: null }] };
      expect(parseMapAppMessage(JSON.stringify(message))).toEqual(message);
    }),
    { seed: 1 },
  );
});

test('a long press is parsed with its position', () => {
  const message = { type: 'longPressed', position };
  expect(parseMapPageMessage(JSON.stringify(message))).toEqual(message);
});

test.each([
  ['truncated JSON', '{"type":'],
  ['a JSON null', 'null'],
  ['an unknown type', '{"type":"openUrl"}'],
  ['a message of the other direction', '{"type":"zoomIn"}'],
  ['a missing field', '{"type":"longPressed"}'],
  ['a latitude beyond the pole', '{"type":"longPressed","position":{"lat":91,"lon":0}}'],
])('%s is not a page message', (_description, json) => {
  expect(parseMapPageMessage(json)).toBeNull();
});

test.each([
  ['a numeric id', { id: 1 }],
  ['no name', { name: undefined }],
  ['a latitude as text', { lat: '47.9' }],
  ['no longitude', { lon: null }],
  ['a latitude beyond the pole', { lat: -91 }],
  ['a longitude beyond 180 degrees', { lon: 181 }],
  ['no rating field', { rating: undefined }],
  ['a rating of 6', { rating: 6 }],
])('a spot with %s invalidates the message', (_description, invalidFields) => {
  const spot = { ...position, id: '1', name: 'Steg', rating: 4 };
  const message = { type: 'setSpots', spots: [spot, { ...spot, ...invalidFields }] };
  expect(parseMapAppMessage(JSON.stringify(message))).toBeNull();
});
