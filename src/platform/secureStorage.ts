/** The keychain. `name` may contain only letters, digits, `.`, `-` and `_`. */
export interface SecureStorage {
  getItem(name: string): Promise<string | null>;
  setItem(name: string, value: string): Promise<void>;
  removeItem(name: string): Promise<void>;
}
