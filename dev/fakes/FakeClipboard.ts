import type { Clipboard } from '@/platform/clipboard';

export class FakeClipboard implements Clipboard {
  text = '';

  async setText(text: string) {
    this.text = text;
  }
}
