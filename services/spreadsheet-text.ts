const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;
const BOOLEAN = /^\s*(true|false|wahr|falsch|sant|falskt|verdadero|falso)\s*$/i;
/** Digits with at most one exponent, day period or month: "007", "1/2", "$5", "1E5", "MAR-1". */
const NUMBER_OR_DATE =
  /^(?=.*\d)[\d\s.,:/%()$€£-]*((e\+?|[ap]m|(jan|feb|m[aä]r|apr|ma[yij]|jun|jul|aug|sep|o[ck]t|nov|de[cz])[a-z]{0,6})[\d\s.,:/-]*)?$/i;
/** The start of a formula that becomes its own cell if the file is split on another delimiter. */
const EMBEDDED_FORMULA = /([,;\t\r\n]"*)(?==|[-+@][^\s,;]*[(|])/g;

/** Inserts an apostrophe wherever Excel or LibreOffice would otherwise not keep `text` as text. */
export function escapeSpreadsheetText(text: string): string {
  const escapedText = text.replace(EMBEDDED_FORMULA, "$1'");
  const isConverted = [FORMULA, BOOLEAN, NUMBER_OR_DATE].some((pattern) => pattern.test(text));
  return isConverted ? `'${escapedText}` : escapedText;
}
