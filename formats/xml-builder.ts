import XmlBuilder from 'fast-xml-builder';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

/** XML 1.0 cannot represent these characters, even as references. */
const INVALID_CHARACTERS =
  /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

const builder = new XmlBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
});

/** Serializes `content` as one line. A key that starts with `@` is an attribute; `undefined` is omitted. */
export const buildXml = (content: object): string =>
  `${builder
    .build(content)
    .replace(INVALID_CHARACTERS, '')
    // A parser normalizes a literal CR.
    .replaceAll('\r', '&#13;')}\n`;

/** `value` without an exponent, which `xsd:decimal` does not allow. */
export const formatDecimal = (value: number): string =>
  value !== 0 && Math.abs(value) < 1e-6 ? value.toFixed(20) : String(value);
