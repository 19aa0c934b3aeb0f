import { Inflate, Unzip, UnzipPassThrough, unzipSync } from 'fflate';
import { Parser } from 'saxen';

import { FileRefusedError } from '@/domain/transfer/FileRefusedError';
import { IMPORT_LIMITS } from '@/domain/transfer/limits';
import { sum } from '@/utils/maths';
import type { ReportProgress } from '@/utils/progress';

export const WORKBOOK_ENTRY_NAME = 'xl/workbook.xml';
/** Inflates to about ten times as much XML. */
const CHUNK_BYTES = 4 * 1024;
const DEFLATE_METHOD = 8;

/** Element names have no namespace prefix, and entities are decoded. */
export interface XmlHandlers {
  onOpenTag(name: string, getAttribute: (name: string) => string | undefined): void;
  onCloseTag?(name: string): void;
  onText?(text: string): void;
}

export type ParseXmlEntry = (entryName: string, handlers: XmlHandlers) => Promise<void>;

interface ArchiveEntry {
  isDeflated: boolean;
  chunks: Uint8Array[];
}

/** Leaves deflated data compressed, so that entries can be parsed in any order afterwards. */
class DeflatePassThrough extends UnzipPassThrough {
  static override compression = DEFLATE_METHOD;
}

const isXmlEntry = (name: string) =>
  /^xl\/(?:worksheets\/|_rels\/)?[^/]+\.xml(?:\.rels)?$/.test(name);
const removePrefix = (name: string) => name.slice(name.indexOf(':') + 1);

/** Checks the archive's directory, and returns the declared size of its XML. */
function validateArchive(bytes: Uint8Array): number {
  const sizesByName = new Map<string, number>();
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (isXmlEntry(name)) sizesByName.set(name, originalSize);
      return false;
    },
  });
  if (!sizesByName.has(WORKBOOK_ENTRY_NAME)) throw new FileRefusedError('unsupported');
  const declaredBytes = sum([...sizesByName.values()]);
  if (declaredBytes > IMPORT_LIMITS.workbookXmlBytes) throw new FileRefusedError('too-large');
  return declaredBytes;
}

async function readEntries(bytes: Uint8Array, reportProgress: ReportProgress) {
  const entries = new Map<string, ArchiveEntry>();
  const unzip = new Unzip((file) => {
    if (!isXmlEntry(file.name)) return;
    const entry: ArchiveEntry = { isDeflated: file.compression === DEFLATE_METHOD, chunks: [] };
    entries.set(file.name, entry);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      entry.chunks.push(chunk);
    };
    file.start();
  });
  unzip.register(DeflatePassThrough);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    await reportProgress(0);
    unzip.push(bytes.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= bytes.length);
  }
  return entries;
}

function createXmlParser({ onOpenTag, onCloseTag, onText }: XmlHandlers): Parser {
  return new Parser()
    .on('openTag', (name, getAttributes, decodeEntities) =>
      onOpenTag(removePrefix(name), (attributeName) => {
        const value = getAttributes()[attributeName];
        return value && decodeEntities(value);
      }),
    )
    .on('closeTag', (name) => onCloseTag?.(removePrefix(name)))
    .on('text', (text, decodeEntities) => onText?.(decodeEntities(text)))
    .on('cdata', (text) => onText?.(text))
    .on('error', (error) => {
      throw error;
    });
}

/** Returns a function that inflates and parses one XML entry of `bytes`, a chunk at a time. */
export async function openWorkbookArchive(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<ParseXmlEntry> {
  const declaredBytes = validateArchive(bytes);
  const entries = await readEntries(bytes, reportProgress);
  let parsedBytes = 0;

  return async (entryName, handlers) => {
    const entry = entries.get(entryName);
    if (!entry) throw new FileRefusedError('damaged');
    const parser = createXmlParser(handlers);
    const decoder = new TextDecoder('utf-8', { fatal: true });
    function parseChunk(chunk: Uint8Array, isFinal: boolean): void {
      parsedBytes += chunk.length;
      if (parsedBytes > declaredBytes) throw new FileRefusedError('damaged');
      parser.write(decoder.decode(chunk, { stream: !isFinal }));
    }

    const inflate = new Inflate(parseChunk);
    for (const [index, chunk] of entry.chunks.entries()) {
      await reportProgress(parsedBytes / declaredBytes);
      const isFinal = index === entry.chunks.length - 1;
      if (entry.isDeflated) inflate.push(chunk, isFinal);
      else parseChunk(chunk, isFinal);
    }
    parser.end();
  };
}
