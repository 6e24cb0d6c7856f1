import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from 'playwright-core';

import type { AppOptions } from './openApp';

const SCENES_DIRECTORY = join(__dirname, '../screenshots');

/** One state of one screen. Each `e2e/screenshots/*.scenes.ts` default-exports an array of them. */
export interface Scene extends Pick<AppOptions, 'data' | 'isPaid' | 'now'> {
  /** The file name, such as `today-empty`. */
  name: string;
  /** A main screen is also captured at 320 pt and with large text. */
  isMain?: boolean;
  /** The viewport height, to show all of a long page. */
  height?: number;
  /** Brings the app from Today to the state to capture. */
  prepare?: (page: Page) => Promise<unknown>;
}

export function loadScenes(): Scene[] {
  return readdirSync(SCENES_DIRECTORY).flatMap(
    (fileName): Scene[] => require(join(SCENES_DIRECTORY, fileName)).default,
  );
}
