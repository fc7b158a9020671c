/** The part of AsyncStorage that progress and packs rely on. `setMany` writes all or nothing. */
export interface Storage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}
