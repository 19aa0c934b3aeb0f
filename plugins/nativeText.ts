import da from '../locales/da/native.json';
import de from '../locales/de/native.json';
import en from '../locales/en/native.json';
import fr from '../locales/fr/native.json';
import nb from '../locales/nb/native.json';
import nl from '../locales/nl/native.json';
import sv from '../locales/sv/native.json';
import type { Language } from '../types/language';

export type NativeText = typeof en;

/** The text that is compiled into the native projects. It follows the system's language. */
export const NATIVE_TEXT: Record<Language, NativeText> = { en, sv, nl, de, fr, da, nb };

export function getUsageDescriptions({ permissions }: NativeText) {
  return {
    NSLocationWhenInUseUsageDescription: permissions.location,
    NSCameraUsageDescription: permissions.camera,
    NSPhotoLibraryUsageDescription: permissions.photos,
    // Without this key, "Save Image" in the share sheet terminates the app.
    NSPhotoLibraryAddUsageDescription: permissions.savePhoto,
    // Never shown. App Store Connect requires it because expo-location links Core Motion.
    NSMotionUsageDescription: permissions.motion,
  };
}

/** Returns the titles by resource name, which is `shortcut_` and the shortcut's id. */
export function getShortcutTitles({ shortcuts }: NativeText): Record<string, string> {
  return Object.fromEntries(
    Object.entries(shortcuts).map(([id, { title }]) => [`shortcut_${id}`, title]),
  );
}
