import { openTab } from '../support/openApp';
import type { Scene } from '../support/scene';

export default [
  { name: 'settings', isMain: true, prepare: (page) => openTab(page, 'Settings') },
] satisfies Scene[];
