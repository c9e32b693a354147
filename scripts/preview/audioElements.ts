import type { Page } from '@playwright/test';

declare global {
  /** Every audio element that the page has created. */
  var audioElements: HTMLAudioElement[];
}

const TRACK_AUDIO_SCRIPT = `
  window.audioElements = [];
  window.Audio = new Proxy(Audio, {
    construct: (Target, parameters) => audioElements[audioElements.push(new Target(...parameters)) - 1],
  });`;

/** Fills `audioElements` on the page. The app's players never attach their elements to the document. */
export async function trackAudioElements(page: Page): Promise<void> {
  await page.addInitScript(TRACK_AUDIO_SCRIPT);
}
