import { isAscii } from 'node:buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';

const UNICODE_ENCODINGS = ['UTF-16LE', 'UTF-16BE', 'UTF-8'] as const;

type Decoder = ReturnType<typeof iconv.getDecoder>;

/**
 * Windows-1252 is the only legacy encoding that British spreadsheets write. For a short file with a
 * "£", chardet's best guess can be Shift_JIS.
 */
function createDecoder(sample: Buffer): Decoder {
  const candidates = chardet.analyse(sample).map((match) => match.name);
  const encoding = UNICODE_ENCODINGS.find((name) => candidates.includes(name));
  return iconv.getDecoder(encoding ?? 'windows-1252');
}

export async function* decodeText(chunks: AsyncIterable<Buffer>): AsyncGenerator<string> {
  let decoder: Decoder | undefined;
  for await (const chunk of chunks) {
    // ASCII says nothing about the encoding, and the first accent can be megabytes into a file.
    if (!isAscii(chunk)) decoder ??= createDecoder(chunk);
    yield decoder ? decoder.write(chunk) : chunk.toString('ascii');
  }
  const remainder = decoder?.end();
  if (remainder) yield remainder;
}
