import fc from 'fast-check';
import { protectSpreadsheetText } from '../spreadsheetText';

test.each(['=1+1', '+49', '-2', '@SUM(A1)', ' =A1', '#N/A', 'WAHR', '3/4', '007', '1e5', '3. Mai'])(
  '%j gets an apostrophe',
  text => expect(protectSpreadsheetText(text)).toBe(`'${text}`),
);

test.each(['', 'Mais', 'Mai', '3er Spinner', 'Buhne 12', 'Köder; "rot"', 'Wurm, Made'])(
  '%j stays unchanged',
  text => expect(protectSpreadsheetText(text)).toBe(text),
);

test('no part of a text starts a formula, wherever a wrong delimiter splits it', () => {
  const unit = fc.constantFrom(...'=+-@,;\t\n" a1');
  fc.assert(
    fc.property(fc.string({ unit }), text =>
      protectSpreadsheetText(text)
        .split(/[,;\t\n]/)
        .every(part => !/^\s*[=+\-@]/.test(part)),
    ),
  );
});

test.each(['#DIV/0!', '12:30', '5 pm', '3Mai', '1-2', '50 %', '5 EUR', '2026-05-03T12:00'])(
  'the convertible text %j gets an apostrophe',
  text => expect(protectSpreadsheetText(text)).toBe(`'${text}`),
);

test.each(['#3 Spinner', '#4', 'A3', 'P 2', 'E1', 'Ø 12', 'Озеро 3', '🐟 2', 'km 12,5', '18 g'])(
  'the ordinary name %j stays unchanged',
  text => expect(protectSpreadsheetText(text)).toBe(text),
);
