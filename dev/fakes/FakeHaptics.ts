import type { Haptics } from '@/platform/haptics';

export class FakeHaptics implements Haptics {
  readonly playedEffects: ('success' | 'selection')[] = [];

  playSuccess() {
    this.playedEffects.push('success');
  }

  playSelection() {
    this.playedEffects.push('selection');
  }
}
