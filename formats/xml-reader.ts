import { SaxesParser } from 'saxes';
import { ImportError } from './import-error';

const MAX_DEPTH = 32;
/** In characters. It bounds the memory of a captured element, and of any text, comment or tag. */
const MAX_ELEMENT_LENGTH = 2_000_000;
/** A tag, after any white space and a byte order mark of any encoding. */
const DOCUMENT_START = /^[\s\0\ufffd]*(<|$)/;
const BARE_AMPERSAND = /&[#\w]*[^#\w;]/;
const MAX_CHECKED_LENGTH = 10_000;
/** Results of decoding another encoding as UTF-8. */
const UNDECODED_CHARACTERS = ['\ufffd', '<\0'];

/** `name` has no namespace prefix. */
export type XmlElement = {
  name: string;
  attributes: Partial<Record<string, string>>;
  text: string;
  children: XmlElement[];
};

/** Keyed by the path of unprefixed names from the root, such as `/gpx/trk`. */
type PathHandlers<Handler> = Partial<Record<string, Handler>>;

type XmlHandlers = {
  onRoot: (name: string) => void;
  /** Receives the whole element. No handler is called for its descendants. */
  onElement: PathHandlers<(element: XmlElement) => void>;
  onEndTag: PathHandlers<() => void>;
};

/** Both methods throw an `ImportError` for malformed XML or an exceeded limit. */
export type XmlReader = {
  parseText: (text: string) => void;
  endDocument: () => void;
};

export const findChild = (
  element: XmlElement | undefined,
  name: string,
): XmlElement | undefined =>
  element?.children.find(child => child.name === name);

/** Trimmed; empty if there is no such child. */
export const getChildText = (
  element: XmlElement | undefined,
  name: string,
): string => findChild(element, name)?.text.trim() ?? '';

export const findDescendant = (
  element: XmlElement,
  names: string[],
): XmlElement | undefined => {
  for (const child of element.children) {
    const match = names.includes(child.name)
      ? child
      : findDescendant(child, names);
    if (match) {
      return match;
    }
  }
};

/** Ignores namespaces, since files use every prefix and sometimes declare none. Expands no DTD entity. */
export const createXmlReader = (handlers: XmlHandlers): XmlReader => {
  const parser = new SaxesParser();
  const paths: string[] = [];
  const openElements: XmlElement[] = [];
  let parsedLength = 0;
  let releasedLength = 0;
  let lastTag = { position: 0, line: 1 };
  /** The text from `pendingPosition`, which is at or before the end of the last tag. */
  let pendingText = '';
  let pendingPosition = 0;

  /** saxes reads a bare `&` up to the next `;`, and would report a distant line and another cause. */
  const checkPendingText = (): void => {
    pendingText = pendingText.slice(lastTag.position - pendingPosition);
    pendingPosition = lastTag.position;
    const [text] = pendingText.slice(0, MAX_CHECKED_LENGTH).split(/<[!?]/);
    const index = text.search(BARE_AMPERSAND);
    if (index >= 0) {
      throw new ImportError({
        code: 'malformed',
        line: lastTag.line + text.slice(0, index).split(/\r\n?|\n/).length - 1,
        cause: 'unescaped &',
      });
    }
  };

  parser.on('error', ({ message }) => {
    checkPendingText();
    throw new ImportError({
      code: 'malformed',
      line: parser.line,
      cause: message.replace(/^\d+:\d+: |\.$/g, ''),
    });
  });

  parser.on('opentag', tag => {
    lastTag = { position: parser.position, line: parser.line };
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    if (paths.length + openElements.length >= MAX_DEPTH) {
      throw new ImportError({ code: 'depth-limit', limit: MAX_DEPTH });
    }
    const element = {
      name,
      attributes: tag.attributes,
      text: '',
      children: [],
    };
    if (openElements.length > 0) {
      openElements[openElements.length - 1].children.push(element);
      openElements.push(element);
      return;
    }
    if (paths.length === 0) {
      handlers.onRoot(name);
    }
    releasedLength = parsedLength;
    const path = `${paths[paths.length - 1] ?? ''}/${name}`;
    if (handlers.onElement[path]) {
      openElements.push(element);
    } else {
      paths.push(path);
    }
  });

  const appendText = (text: string): void => {
    if (openElements.length > 0) {
      openElements[openElements.length - 1].text += text;
    }
  };
  parser.on('text', appendText);
  parser.on('cdata', appendText);

  parser.on('closetag', () => {
    lastTag = { position: parser.position, line: parser.line };
    const element = openElements.pop();
    if (!element) {
      handlers.onEndTag[paths.pop() ?? '']?.();
    } else if (openElements.length === 0) {
      handlers.onElement[`${paths[paths.length - 1]}/${element.name}`]?.(
        element,
      );
    }
  });

  return {
    parseText: text => {
      if (parsedLength === 0 && !DOCUMENT_START.test(text)) {
        throw new ImportError({ code: 'not-gpx' });
      }
      if (UNDECODED_CHARACTERS.some(characters => text.includes(characters))) {
        throw new ImportError({ code: 'not-utf-8' });
      }
      parsedLength += text.length;
      pendingText += text;
      parser.write(text);
      checkPendingText();
      if (parsedLength - releasedLength > MAX_ELEMENT_LENGTH) {
        throw new ImportError({
          code: 'element-limit',
          limit: MAX_ELEMENT_LENGTH,
        });
      }
    },
    endDocument: () => {
      if (parsedLength === 0) {
        throw new ImportError({ code: 'empty' });
      }
      parser.close();
    },
  };
};
