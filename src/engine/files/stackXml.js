// stack.xml as a tree of `{ tag, attributes, children }`, and back.
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { damaged } from './limits';

// Our own attributes carry this prefix. The version in the name rises if their meaning changes.
export const OWN_NAMESPACE = { 'xmlns:sd': 'urn:social-drawing:openraster:1' };

const NOT_IN_XML = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
const NEEDS_ESCAPE = /[&<>"\t\n\r]/g;
const NAMED_ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

const escape = (value) =>
  String(value)
    .replace(NOT_IN_XML, '\ufffd')
    .replace(NEEDS_ESCAPE, (found) => NAMED_ESCAPES[found] ?? `&#${found.charCodeAt(0)};`);

// Attributes that are undefined or false are left out.
function elementText({ tag, attributes = {}, children = [] }, indent) {
  const written = Object.entries(attributes)
    .filter(([, value]) => value !== undefined && value !== false)
    .map(([name, value]) => ` ${name}="${escape(value)}"`)
    .join('');
  if (children.length === 0) return `${indent}<${tag}${written}/>\n`;
  const inside = children.map((child) => elementText(child, `${indent}  `)).join('');
  return `${indent}<${tag}${written}>\n${inside}${indent}</${tag}>\n`;
}

export const writeStackXml = (image) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n${elementText(image, '')}`;

const PARSER_OPTIONS = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignoreDeclaration: true,
  ignorePiTags: true,
  trimValues: false,
  parseTagValue: false,
  // Numeric references such as &#233; are read only with this.
  htmlEntities: true,
};

const toElements = (nodes) =>
  nodes.flatMap(({ ':@': attributes = {}, ...content }) => {
    const [tag, children] = Object.entries(content)[0] ?? [];
    return Array.isArray(children) ? [{ tag, attributes, children: toElements(children) }] : [];
  });

function parse(text) {
  // OpenRaster has no use for entities of its own, which can expand without bound.
  if (text.includes('<!ENTITY') || XMLValidator.validate(text) !== true) return [];
  try {
    return toElements(new XMLParser(PARSER_OPTIONS).parse(text));
  } catch {
    return [];
  }
}

// The <image> element.
export function readStackXml(text) {
  const image = parse(text.trimStart()).find(({ tag }) => tag === 'image');
  if (!image) throw damaged('its list of layers cannot be read');
  return image;
}
