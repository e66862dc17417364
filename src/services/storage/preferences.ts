import { Preferences } from '@capacitor/preferences';

// Preferences are not encrypted: nothing about a person or a case goes here.

export async function readPreference<Value>(key: string): Promise<Value | null> {
  const { value } = await Preferences.get({ key });
  return value === null ? null : (JSON.parse(value) as Value);
}

export function writePreference(key: string, value: unknown): Promise<void> {
  return Preferences.set({ key, value: JSON.stringify(value) });
}
