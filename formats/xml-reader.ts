import { SaxesParser } from 'saxes';
import { ImportError } from './import-error';

const MAX_DEPTH = 32;
/** In characters. It bounds the memory of a captured element, and of any text, comment or tag. */
const MAX_ELEMENT_LENGTH = 2_000_000;
/** A tag, after any white space and a byte order mark of any encoding. */
const DOCUMENT_START = /^[\s\0\ufffd]*(<|$)/;
const BARE_AMPERSAND = /&[#\w]*[^#\w;]/;
const MAX_CHECKED_LENGTH = 10_000;
/** UTF-16 without a byte order mark can also be valid UTF-8. */
const UTF_16_TAG_START = '<\0';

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
  /** `isValidUtf8` is false if the decoder replaced bytes of `text`. */
  parseText: (text: string, isValidUtf8: boolean) => void;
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

const countLineEnds = (text: string): number =>
  text.split(/\r\n?|\n/).length - 1;

/** Ignores namespaces, since files use every prefix and sometimes declare none. Expands no DTD entity. */
export const createXmlReader = (handlers: XmlHandlers): XmlReader => {
  const parser = new SaxesParser();
  const paths: string[] = [];
  const openElements: XmlElement[] = [];
  let parsedLength = 0;
  let releasedLength = 0;
  /** The blank lines before the first tag, which saxes rejects before a declaration. */
  let skippedLineCount = 0;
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
        line:
          skippedLineCount + lastTag.line + countLineEnds(text.slice(0, index)),
        cause: 'unescaped &',
      });
    }
  };

  parser.on('error', ({ message }) => {
    checkPendingText();
    throw new ImportError({
      code: 'malformed',
      line: skippedLineCount + parser.line,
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

  /** A receiver that preallocates its file leaves NULs after the root element. */
  const writeWithoutPadding = (text: string): void => {
    const [content] = text.split('\0', 1);
    const remainder = text.slice(content.length);
    parser.write(content);
    if (remainder !== '') {
      parser.write(
        paths.length === 0 ? remainder.replaceAll('\0', '') : remainder,
      );
    }
  };

  return {
    parseText: (slice, isValidUtf8) => {
      const text = parsedLength === 0 ? slice.trimStart() : slice;
      skippedLineCount += countLineEnds(
        slice.slice(0, slice.length - text.length),
      );
      if (parsedLength === 0 && !DOCUMENT_START.test(text)) {
        throw new ImportError({ code: 'not-gpx' });
      }
      if (!isValidUtf8 || text.includes(UTF_16_TAG_START)) {
        throw new ImportError({ code: 'not-utf-8' });
      }
      parsedLength += text.length;
      pendingText += text;
      writeWithoutPadding(text);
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
