import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createUpload } from './importActions';
import { pickFiles, tapControl } from './previewActions';

const SAMPLE_RECORDING_PATH = path.join(__dirname, '../../dev/sample-case/doe.mp4');

export const createSampleUpload = (name) => createUpload(name, readFileSync(SAMPLE_RECORDING_PATH));

export async function openVideoPane(page) {
  if (page.viewportSize().width < 375) await tapControl(page, 'More actions');
  await tapControl(page, 'Video');
  await expect(page.getByTestId('video-pane')).toBeVisible();
}

export async function chooseVideoOption(page, name) {
  await tapControl(page, 'Video options');
  await tapControl(page, name);
}

export function addVideoFiles(page, uploads) {
  return pickFiles(page, () => tapControl(page, 'Add Files'), uploads);
}

/** Logs the time at which each seek ends, and the media time whenever the element can be heard or seen. */
export function recordPlayback(page) {
  return page.evaluate(() => {
    const { videoElement } = globalThis.previewControls;
    const log = (globalThis.playbackLog = { exposedTimes: [], seekedTimes: [] });
    videoElement.addEventListener('seeked', () => log.seekedTimes.push(videoElement.currentTime));
    setInterval(() => {
      const isVisible = !document.querySelector('[data-testid=video-cover]');
      const isExposed = !videoElement.muted || isVisible;
      if (!videoElement.paused && isExposed) log.exposedTimes.push(videoElement.currentTime);
    }, 10);
  });
}

export const readPlaybackLog = (page) => page.evaluate(() => globalThis.playbackLog);
