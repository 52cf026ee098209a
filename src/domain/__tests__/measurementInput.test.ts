import fc from 'fast-check';
import { parseLengthInput, parseWeightInput } from '../measurementInput';

describe('parseLengthInput', () => {
  test.each([
    ['45,5', 45.5],
    ['45.5', 45.5],
    ['7,', 7],
    [' 45 cm ', 45],
    ['1', 1],
    ['300', 300],
    ['', null],
  ])('reads "%s" as %s', (input, expectedValue) => {
    expect(parseLengthInput(input)).toEqual({ value: expectedValue });
  });

  test.each([
    ['0', 'lengthRange'],
    ['300,1', 'lengthRange'],
    [',9', 'lengthInMetres'],
    ['1.2 m', 'lengthInMetres'],
    ['-5', 'lengthInvalid'],
    ['4,5,6', 'lengthInvalid'],
    ['1e2', 'lengthInvalid'],
    ['long', 'lengthInvalid'],
  ])('rejects "%s" with %s', (input, expectedError) => {
    expect(parseLengthInput(input)).toEqual({ value: null, error: expectedError });
  });

  test('reads every length from 3 cm in tenths with either decimal separator', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 30, max: 3000 }),
        fc.constantFrom(',', '.'),
        (tenths, separator) => {
          const input = (tenths / 10).toFixed(1).replace('.', separator);
          expect(parseLengthInput(input).value).toBe(tenths / 10);
        },
      ),
    );
  });

  test('rejects every decimal below 3 as metres, whatever its digit count', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 29 }),
        fc.integer({ min: 1, max: 3 }),
        fc.constantFrom(',', '.'),
        (tenths, digitCount, separator) => {
          const input = (tenths / 10).toFixed(digitCount).replace('.', separator);
          expect(parseLengthInput(input)).toEqual({ value: null, error: 'lengthInMetres' });
        },
      ),
    );
  });
});

describe('parseWeightInput', () => {
  test.each([
    ['1.250', 1250],
    ['1,250', 1250],
    ['1 250', 1250],
    ['500 g', 500],
    ['100.000', 100_000],
    ['', null],
  ])('reads "%s" as %s', (input, expectedValue) => {
    expect(parseWeightInput(input)).toEqual({ value: expectedValue });
  });

  test.each([
    ['3,4', 'weightInGrams'],
    ['0,500', 'weightInGrams'],
    ['3 kg', 'weightInGrams'],
    ['0', 'weightRange'],
    ['100001', 'weightRange'],
    ['-5', 'weightInvalid'],
    ['heavy', 'weightInvalid'],
  ])('rejects "%s" with %s', (input, expectedError) => {
    expect(parseWeightInput(input)).toEqual({ value: null, error: expectedError });
  });

  test('reads every weight as German, British and Swiss users group its digits', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 100_000 }),
        fc.constantFrom('de-DE', 'en-GB', 'de-CH'),
        (weightG, locale) => {
          expect(parseWeightInput(weightG.toLocaleString(locale)).value).toBe(weightG);
        },
      ),
    );
  });
});
