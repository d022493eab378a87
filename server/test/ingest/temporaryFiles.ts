import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Returns the path of a file that is deleted when the current test ends. */
export function writeTemporaryFile(fileName: string, content: string | Buffer) {
  const directory = mkdtempSync(join(tmpdir(), 'kerbcheck-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const filePath = join(directory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}
