import type { Links } from '@/platform/links';

export class FakeLinks implements Links {
  readonly openedUrls: string[] = [];
  appSettingsOpenCount = 0;

  async openUrl(url: string) {
    this.openedUrls.push(url);
  }

  async openAppSettings() {
    this.appSettingsOpenCount += 1;
  }
}
