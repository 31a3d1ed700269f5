import type { Page } from '@playwright/test';

declare function reportNote(frequencyHz: number): void;

/** Returns a list that receives the frequency of each note that `page` plays after its next navigation. */
export async function recordPlayedNotes(page: Page): Promise<number[]> {
  const frequenciesHz: number[] = [];
  await page.exposeFunction('reportNote', (frequencyHz: number) => frequenciesHz.push(frequencyHz));
  await page.addInitScript(() => {
    window.OscillatorNode = class extends window.OscillatorNode {
      override start(startS?: number): void {
        super.start(startS);
        reportNote(this.frequency.value);
      }
    };
  });
  return frequenciesHz;
}
