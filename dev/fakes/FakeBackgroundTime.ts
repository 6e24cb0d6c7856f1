import type { BackgroundTime } from '@/platform/backgroundTime';

export class FakeBackgroundTime implements BackgroundTime {
  readonly leases = new Set<{ isExpired: boolean }>();

  acquire() {
    const lease = { isExpired: false };
    this.leases.add(lease);
    return {
      hasExpired: () => lease.isExpired,
      release: () => void this.leases.delete(lease),
    };
  }

  /** Acts as the operating system does when the background time runs out. */
  expire() {
    for (const lease of this.leases) lease.isExpired = true;
  }
}
