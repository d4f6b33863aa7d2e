export interface XmlNode {
  tag: string;
  /** An undefined value omits its attribute. */
  attributes: Record<string, string | number | undefined>;
  children: readonly XmlNode[];
}

/** Attributes whose name in a file differs from the react-native-svg prop. */
const XML_ATTRIBUTE_NAMES: Record<string, string> = {
  clipPath: 'clip-path',
  clipRule: 'clip-rule',
  fillRule: 'fill-rule',
  href: 'xlink:href',
  stopColor: 'stop-color',
  strokeDasharray: 'stroke-dasharray',
  strokeLinecap: 'stroke-linecap',
  strokeLinejoin: 'stroke-linejoin',
  strokeMiterlimit: 'stroke-miterlimit',
  strokeWidth: 'stroke-width',
};

/** Markup, and the white space that a parser would normalise to a space. */
const ESCAPED_CHARACTERS = /[<>&"'\t\n\r]/g;
/** XML 1.0 cannot hold these, even as character references. */
const FORBIDDEN_CHARACTERS = /[\0-\x08\v\f\x0e-\x1f\ufffe\uffff]/g;

function escapeAttributeValue(value: string): string {
  return value
    .replace(ESCAPED_CHARACTERS, (character) => `&#${character.charCodeAt(0)};`)
    .replace(FORBIDDEN_CHARACTERS, '\ufffd');
}

/** Maps distinct texts to distinct ids that are valid in XML and in `url(#…)`: `Gold foil` gives `Gold_x20_foil`. */
export function encodeXmlId(text: string): string {
  return text.replace(
    /^[\d-]|[^A-Za-z\d-]/g,
    (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase()}_`,
  );
}

function serializeAttributes(attributes: XmlNode['attributes']): string {
  return Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ` ${XML_ATTRIBUTE_NAMES[name] ?? name}="${escapeAttributeValue(String(value))}"`)
    .join('');
}

export function serializeXml({ tag, attributes, children }: XmlNode): string {
  const startTag = `<${tag}${serializeAttributes(attributes)}`;
  return children.length === 0 ? `${startTag}/>\n` : `${startTag}>\n${children.map(serializeXml).join('')}</${tag}>\n`;
}
