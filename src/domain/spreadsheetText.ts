/** Spreadsheets run a cell that starts like this, or read it as an error or a truth value. */
const FORMULA_OR_KEYWORD = /^\s*([=+\-@#]|(true|false|wahr|falsch)\s*$)/i;

/** The words that German or English Excel accepts inside a number, a date or a time. */
const NUMERIC_WORD =
  /^(e|t|a|p|am|pm|eur|jan(uar|uary)?|feb(ruar|ruary)?|m(ar|arch|är|ärz|rz)|apr(il)?|ma[iy]|ju[nl][eiy]?|aug(ust)?|sep(t|tember)?|o[ck]t(ober)?|nov(ember)?|de[cz](ember)?)$/i;

function isReadAsNumber(text: string): boolean {
  const words = text.match(/[a-zäöüß]+/gi) ?? [];
  return /\d/.test(text) && words.every(word => NUMERIC_WORD.test(word));
}

/** Opened with the wrong delimiter, a cell splits here and its remainder becomes a formula. */
const DELIMITER_BEFORE_FORMULA = /([,;\t\r\n])(?=[\s"]*[=+\-@])/g;

/** Prefixes an apostrophe where a spreadsheet would run `text` or convert it, as in "=1+1" or "3/4". */
export function protectSpreadsheetText(text: string): string {
  const prefix = FORMULA_OR_KEYWORD.test(text) || isReadAsNumber(text) ? "'" : '';
  return prefix + text.replace(DELIMITER_BEFORE_FORMULA, "$1'");
}
