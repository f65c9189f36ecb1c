import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Refusal } from '../../../domain/refusal';
import type { LocalFile } from '../../services/device';

/** Enough to tell one rust from another, and small enough to send on one bar of signal. */
const LONGEST_SIDE = 1600;
const JPEG_QUALITY = 0.7;

async function shrink({ uri, width, height, fileName }: ImagePickerAsset): Promise<LocalFile> {
  const name = fileName ?? 'photo';
  const context = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > LONGEST_SIDE)
      context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
    const image = await context.renderAsync().catch(() => {
      throw new Refusal('photo_unreadable', `${name} is not a picture that this device can read.`, { name });
    });
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return { uri: saved.uri, name: `${name.replace(/\.\w+$/, '')}.jpg`, mimeType: 'image/jpeg' };
  } finally {
    context.release();
  }
}

async function takePhoto() {
  if (!(await requestCameraPermissionsAsync()).granted)
    throw new Refusal('camera_denied', 'Allow Fieldfare to use the camera in your phone’s settings.');
  return launchCameraAsync();
}

/** Photos from the camera or the device's library, shrunk for upload. Empty if the user cancels. */
export async function pickPhotos(source: 'camera' | 'library'): Promise<LocalFile[]> {
  const { assets } = await (source === 'camera'
    ? takePhoto()
    : launchImageLibraryAsync({ allowsMultipleSelection: true }));
  const photos: LocalFile[] = [];
  // One at a time: each takes some 50 MB while it is decoded.
  for (const asset of assets ?? []) photos.push(await shrink(asset));
  return photos;
}
