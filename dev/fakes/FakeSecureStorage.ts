import type { SecureStorage } from '@/platform/secureStorage';

/** Some iOS releases refuse larger values. */
const MAX_VALUE_LENGTH = 2_048;

function assertValidName(name: string) {
  if (!/^[\w.-]+$/.test(name)) throw new Error(`name must match [\\w.-]+, received ${name}`);
}

export class FakeSecureStorage implements SecureStorage {
  readonly values = new Map<string, string>();

  async getItem(name: string) {
    assertValidName(name);
    return this.values.get(name) ?? null;
  }

  async setItem(name: string, value: string) {
    assertValidName(name);
    if (value.length > MAX_VALUE_LENGTH) {
      throw new Error(`value length must be at most ${MAX_VALUE_LENGTH}, received ${value.length}`);
    }
    this.values.set(name, value);
  }

  async removeItem(name: string) {
    assertValidName(name);
    this.values.delete(name);
  }
}
