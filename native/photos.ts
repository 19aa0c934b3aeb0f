import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { Photos } from '@/types/photos';

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], exif: true, quality: 1 };

export const photos: Photos = {
  async pickPhoto(source) {
    // The library picker runs in a system process and needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { failure: 'denied' };
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
    if (!asset) return { failure: 'cancelled' };
    return { photo: { uri: asset.uri, exif: asset.exif ?? null } };
  },

  async encodeJpeg(uri, { crop, maxEdgePx, quality }) {
    const context = ImageManipulator.manipulate(uri);
    // Native bitmaps are otherwise held until garbage collection, at 192 MB for 48 megapixels.
    const nativeObjects: { release(): void }[] = [context];
    try {
      if (crop) context.crop(crop);
      let image = await context.renderAsync();
      nativeObjects.push(image);
      if (Math.max(image.width, image.height) > maxEdgePx) {
        const dimension = image.width >= image.height ? 'width' : 'height';
        // Android resizes bilinearly, which aliases when one step shrinks by more than half.
        if (Platform.OS === 'android') {
          for (let edgePx = image[dimension] / 2; edgePx > maxEdgePx; edgePx /= 2) {
            context.resize({ [dimension]: Math.round(edgePx) });
          }
        }
        context.resize({ [dimension]: maxEdgePx });
        image = await context.renderAsync();
        nativeObjects.push(image);
      }
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    } finally {
      for (const nativeObject of nativeObjects) nativeObject.release();
    }
  },
};
