import { trackSystemScreens } from '@/platform/phone/trackSystemScreens';

describe('trackSystemScreens', () => {
  it('reports an open screen while a tracked call is pending', () => {
    const { isSystemScreenOpen, trackMethod } = trackSystemScreens();
    void trackMethod({ pick: () => new Promise(() => {}) }, 'pick').pick();
    expect(isSystemScreenOpen()).toBe(true);
  });

  it('reports none after a tracked call rejects', async () => {
    const { isSystemScreenOpen, trackMethod } = trackSystemScreens();
    const picker = trackMethod({ pick: () => Promise.reject(new Error('cancelled')) }, 'pick');
    await expect(picker.pick()).rejects.toThrow('cancelled');
    expect(isSystemScreenOpen()).toBe(false);
  });
});
