import { buffer } from 'node:stream/consumers';
import yauzl from 'yauzl';
import { ApiError } from '../errors.js';

export type DocumentFormat = 'doc' | 'docx' | 'ppt' | 'pptx';

const ZIP_SIGNATURE = '504b0304';
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

const MAX_ZIP_ENTRY_COUNT = 10_000;
const MAX_UNPACKED_BYTE_COUNT = 200 * 1024 * 1024;

/** [MS-DOC] 2.5.2 FibBase: wIdent and nFib, as Word and as LibreOffice write them. */
const WORD_HEADER_SIGNATURES = [0x00c1a5ec, 0x0101a5ec];
const WORD_FLAGS_OFFSET = 10;
const WORD_ENCRYPTED_FLAG = 0x0100;
/** [MS-PPT] 2.3.2 CurrentUserAtom: size and the headerToken of an encrypted presentation. */
const ENCRYPTED_POWERPOINT_SIGNATURE = Buffer.from('14000000dfc4d1f3', 'hex');
/** [MS-CFB]: every stream and directory entry starts at a multiple of this offset. */
const MINI_SECTOR_BYTE_COUNT = 64;

function createUnsupportedError(): ApiError {
  return new ApiError('unsupported_document', 'file is not a DOC, DOCX, PPT or PPTX document');
}

/**
 * Returns the first mini sector that satisfies `predicate`. Unlike a parser, a scan follows no
 * sector chain, so a cyclic chain cannot stall the server.
 */
function findMiniSector(bytes: Buffer, predicate: (offset: number) => boolean): Buffer | undefined {
  const lastOffset = bytes.length - MINI_SECTOR_BYTE_COUNT;
  for (let offset = 0; offset <= lastOffset; offset += MINI_SECTOR_BYTE_COUNT) {
    if (predicate(offset)) return bytes.subarray(offset, offset + MINI_SECTOR_BYTE_COUNT);
  }
  return undefined;
}

function hasStream(bytes: Buffer, streamName: string): boolean {
  const name = Buffer.from(`${streamName}\0`, 'utf16le');
  const startsWithName = (offset: number) => !name.compare(bytes, offset, offset + name.length);
  return findMiniSector(bytes, startsWithName) !== undefined;
}

function isEncrypted(bytes: Buffer): boolean {
  const wordHeader = findMiniSector(bytes, (offset) =>
    WORD_HEADER_SIGNATURES.includes(bytes.readUInt32LE(offset)),
  );
  const wordFlags = wordHeader?.readUInt16LE(WORD_FLAGS_OFFSET) ?? 0;
  return (
    (wordFlags & WORD_ENCRYPTED_FLAG) !== 0 ||
    bytes.includes(ENCRYPTED_POWERPOINT_SIGNATURE) ||
    // An encrypted DOCX or PPTX is a compound file, not a ZIP archive.
    hasStream(bytes, 'EncryptedPackage')
  );
}

function detectCompoundFileFormat(bytes: Buffer, fileName: string): DocumentFormat {
  if (isEncrypted(bytes)) throw new ApiError('encrypted_document', 'file needs a password');
  const hasWordStream = hasStream(bytes, 'WordDocument');
  const hasPowerPointStream = hasStream(bytes, 'PowerPoint Document');
  // Both streams are present when one kind of document embeds the other.
  if (hasWordStream && hasPowerPointStream) return /\.pptx?$/i.test(fileName) ? 'ppt' : 'doc';
  if (hasWordStream) return 'doc';
  if (hasPowerPointStream) return 'ppt';
  if (hasStream(bytes, 'Root Entry')) throw createUnsupportedError();
  throw new ApiError('corrupt_document', 'file is a compound file without a directory');
}

async function* readZipEntries(bytes: Buffer) {
  try {
    const zipFile = await yauzl.fromBufferPromise(bytes);
    if (zipFile.entryCount > MAX_ZIP_ENTRY_COUNT) {
      throw new ApiError('payload_too_large', `file has over ${MAX_ZIP_ENTRY_COUNT} ZIP entries`);
    }
    let unpackedByteCount = 0;
    for await (const entry of zipFile.eachEntry()) {
      // yauzl fails the stream if an entry is longer than it declares.
      unpackedByteCount += entry.uncompressedSize;
      if (unpackedByteCount > MAX_UNPACKED_BYTE_COUNT) {
        const message = `file unpacks to over ${MAX_UNPACKED_BYTE_COUNT} bytes`;
        throw new ApiError('payload_too_large', message);
      }
      const content = await buffer(await zipFile.openReadStreamPromise(entry));
      yield { fileName: entry.fileName, content };
    }
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('corrupt_document', 'file is not a valid ZIP archive');
  }
}

/** Reads the ASCII markup of an XML part in UTF-8 or UTF-16. Returns '' for any other part. */
function readMarkup(content: Buffer): string {
  const decodeAscii = (bytes: Buffer) => bytes.toString('latin1').replaceAll('\0', '');
  return /^[\s\x80-\xff]*(?:<|$)/.test(decodeAscii(content.subarray(0, 16)))
    ? decodeAscii(content)
    : '';
}

async function detectZipFormat(bytes: Buffer): Promise<DocumentFormat> {
  let contentTypes = '';
  for await (const { fileName, content } of readZipEntries(bytes)) {
    const markup = readMarkup(content);
    if (fileName === '[Content_Types].xml') contentTypes = markup;
    // LibreOffice follows links in embedded HTML even when linked content is disabled.
    if (/<(?:[^<>: ]+:)?altChunk[\s/>]/.test(markup)) {
      throw new ApiError('unsupported_document', 'file embeds another document with w:altChunk');
    }
  }
  if (contentTypes.includes('wordprocessingml.document.main+xml')) return 'docx';
  if (contentTypes.includes('presentationml.presentation.main+xml')) return 'pptx';
  throw createUnsupportedError();
}

/** Identifies a document by its content. Throws an `ApiError` for one that must not be opened. */
export async function detectFormat(bytes: Buffer, fileName: string): Promise<DocumentFormat> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) return detectZipFormat(bytes);
  if (signature === COMPOUND_FILE_SIGNATURE) return detectCompoundFileFormat(bytes, fileName);
  throw createUnsupportedError();
}
