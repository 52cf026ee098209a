/** Spreadsheets run a cell that starts like this. */
const FORMULA_START = /^\s*[=+\-@]/;

/** Truth values, and error values such as "#N/A", "#DIV/0!" or "#NAME?". */
const KEYWORD = /^\s*(true|false|wahr|falsch|#(n\/a|nv|\S+[!?]))\s*$/i;

const MONTH_NAME =
  /\b(jan(uar|uary)?|feb(ruar|ruary)?|m(ar|arch|är|ärz|rz)|apr(il)?|ma[iy]|ju[nl][eiy]?|aug(ust)?|sep(t|tember)?|o[ck]t(ober)?|nov(ember)?|de[cz](ember)?)\b/gi;

/** An exponent, an ISO time separator, a half of the day or a currency. */
const NUMERIC_MARKER = /\d(e[+-]?\d|t\d|\s*[ap]m?\s*$)|\beur\b/gi;

/** German and English Excel convert digits with only these parts to a number, a date or a time. */
function isReadAsNumber(text: string): boolean {
  const remainder = text.replace(NUMERIC_MARKER, '').replace(/\d/g, ' ').replace(MONTH_NAME, '');
  return /\d/.test(text) && /^[\s.,:/()%€$£+-]*$/.test(remainder);
}

/** Opened with the wrong delimiter, a cell splits here and its remainder becomes a formula. */
const DELIMITER_BEFORE_FORMULA = /([,;\t\r\n])(?=[\s"]*[=+\-@])/g;

/** Prefixes an apostrophe where a spreadsheet would run `text` or convert it, as in "=1+1" or "3/4". */
export function protectSpreadsheetText(text: string): string {
  const prefix = FORMULA_START.test(text) || KEYWORD.test(text) || isReadAsNumber(text) ? "'" : '';
  return prefix + text.replace(DELIMITER_BEFORE_FORMULA, "$1'");
}
