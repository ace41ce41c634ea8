const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

const LOOKALIKES: [RegExp, string][] = [
  [/[\u2010-\u2015\u2212\ufe63]/, "-"],
  [/[\s\u200c\u200d]/, " "],
  [/[º˚]/, "°"],
  [/[′’‘´ʹ]/, "'"],
  [/[″”“ʺ]/, '"'],
  [/[、،]/, ","],
];

export const withoutInvisibles = (text: string): string => text.replace(INVISIBLE, "");

/** Swaps each typographic sign for its plain twin. The length stays, so positions hold for the original too. */
export function plainText(text: string): string {
  return text.replace(/[^\t -~]/g, (sign) => {
    if (sign >= "\uff01" && sign <= "\uff5e") return String.fromCharCode(sign.charCodeAt(0) - FULL_WIDTH_OFFSET);
    return LOOKALIKES.find(([pattern]) => pattern.test(sign))?.[1] ?? sign;
  });
}

/** The source of a pattern for a decimal number whose separator is one of `marks`. */
export const decimal = (marks: string): string => String.raw`[+-]?(?:\d+(?:[${marks}]\d+)?|\.\d+)(?:[eE][+-]?\d+)?`;

export const toNumber = (text: string): number => Number(text.replace(",", ".")) || 0;

export const spanOf = (match: RegExpExecArray): { start: number; end: number } => ({
  start: match.index,
  end: match.index + match[0].length,
});
