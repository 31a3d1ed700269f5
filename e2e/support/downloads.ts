import { readFile } from 'node:fs/promises';

import type { Locator } from '@playwright/test';

import { runPython } from './python';

/** Clicks `button` and returns the path of the file that the browser then saves. */
export async function downloadFile(button: Locator): Promise<string> {
  const download = button.page().waitForEvent('download');
  await button.click();
  return (await download).path();
}

export async function readCsvLines(filePath: string): Promise<string[]> {
  return (await readFile(filePath, 'utf8')).trim().split('\r\n');
}

/** Returns the text of all pages, with each run of white space reduced to one space. */
export async function readPdfText(filePath: string): Promise<string> {
  const text = await runPython(['-X', 'utf8', '-m', 'pypdfium2_cli', 'extract-text', filePath]);
  return text.replace(/\s+/g, ' ');
}
