import { XMLParser, XMLValidator } from "fast-xml-parser";

/** An element as the parser gives it: attributes under "@name", children under their names, text under "#text". */
export interface XmlElement {
  [key: string]: string | XmlElement | (string | XmlElement)[] | undefined;
}

const OPTIONS = {
  ignoreAttributes: false,
  attributeNamePrefix: "@",
  removeNSPrefix: true,
  parseTagValue: false,
  jPath: false,
};
// HTML entities bring numeric references with them, which XML has too.
const parser = new XMLParser({ ...OPTIONS, htmlEntities: true });
const literalParser = new XMLParser({ ...OPTIONS, processEntities: false });

/** Null unless the text is well formed. The parser alone would accept a file that is cut short. */
export function parseXml(text: string): XmlElement | null {
  try {
    return XMLValidator.validate(text) === true ? parser.parse(text) : null;
  } catch {
    return null;
  }
}

/** For text that is known to be well formed and to hold no entity. */
export const parseSoundXml = (text: string): XmlElement => literalParser.parse(text);

export function childrenOf(parent: XmlElement | undefined, name: string): XmlElement[] {
  const found = parent?.[name] ?? [];
  return (Array.isArray(found) ? found : [found]).map((child) =>
    typeof child === "string" ? { "#text": child } : child,
  );
}

/** An attribute's value, or the text of the first child of that name. */
export function textOf(parent: XmlElement | undefined, name: string): string {
  const found = parent?.[name] ?? "";
  return typeof found === "string" ? found : textOf(childrenOf(parent, name)[0], "#text");
}
