import * as ImagePicker from 'expo-image-picker';
import { Refusal } from '@/utils/refusal';
import { compressImage, NOT_AN_IMAGE, STORED_IMAGE } from './compress';
import type { OpenAccount, PhotoSource } from './types';

export const ALLOW_ACCESS = 'Allow photo access in Settings';

const NOT_OPENED: Record<PhotoSource, string> = {
  camera: "The camera didn't open. Choose from the gallery instead.",
  gallery: NOT_AN_IMAGE,
};

// At full quality the picker hands over the file as it is, so the image is compressed only once.
const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

/** The system's gallery runs outside the app and needs no permission. */
async function launch(source: PhotoSource): Promise<ImagePicker.ImagePickerResult> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new Refusal(ALLOW_ACCESS);
  }
  const open = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  return open(OPTIONS).catch((error: { code?: string }) => {
    throw new Refusal(error.code?.includes('PERMISSION') ? ALLOW_ACCESS : NOT_OPENED[source]);
  });
}

async function store(account: OpenAccount, result: ImagePicker.ImagePickerResult): Promise<string | null> {
  const asset = result.assets?.[0];
  if (!asset) return null;
  const id = account.newId();
  await account.media.adopt(id, (await compressImage(asset.uri, STORED_IMAGE)).uri);
  return id;
}

/** Gives the new media id, or null when the owner backs out. */
export async function pickPhoto(account: OpenAccount, source: PhotoSource): Promise<string | null> {
  return store(account, await launch(source));
}

/** The photo from a picker behind which Android ended the app, if it survived. */
export async function takeInterruptedPhoto(account: OpenAccount): Promise<string | null> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? store(account, result) : null;
}

/** Removes images that neither a record nor a kept draft names. Call it before any form opens. */
export async function removeUnsavedPhotos({ db, media }: OpenAccount): Promise<void> {
  const here = await media.ids();
  if (here.length === 0) return;
  const unsaved = await db.read((sql) =>
    sql.all<{ value: string }>(
      `SELECT value FROM json_each(?) WHERE value NOT IN (SELECT id FROM media)
        AND NOT EXISTS (SELECT 1 FROM drafts WHERE instr(screen, value))`,
      JSON.stringify(here),
    ),
  );
  for (const { value } of unsaved) await media.remove(value);
}
