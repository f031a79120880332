// The photo library, the camera and the document picker. Each leaves its copy in the temporary folder.
import * as fs from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PHOTO_FORMAT, UNKNOWN_MIME } from '../constants/media';
import {
  NoCameraError,
  type Captured,
  type Chosen,
  type Pickers,
} from '../types/media';
import { SCRATCH } from '../types/storage';
import { pathOfUrl } from './paths';

async function discard(uri: string): Promise<void> {
  const path = pathOfUrl(uri);
  if (await fs.exists(path)) await fs.unlink(path);
}

async function unreadable(uri?: string): Promise<null> {
  if (uri) await discard(uri);
  return null;
}

async function fromAsset(asset: Asset): Promise<Captured | null> {
  const { uri, fileName: name, fileSize, type = UNKNOWN_MIME } = asset;
  // An item that iCloud could not deliver comes with an address and no file.
  if (!uri || !name || !fileSize) return unreadable(uri);
  // The library gives a video's sides without its rotation, so they are left out.
  if (asset.duration !== undefined)
    return {
      kind: 'video',
      uri,
      name,
      mime: type,
      durationMs: asset.duration * 1000,
    };
  return {
    kind: 'photo',
    uri,
    name,
    mime: type === 'image/jpg' ? 'image/jpeg' : type,
    width: asset.width,
    height: asset.height,
  };
}

function fromResponse({
  errorCode,
  assets = [],
}: ImagePickerResponse): Promise<Chosen> {
  if (errorCode === 'camera_unavailable') throw new NoCameraError();
  if (errorCode) throw new Error('The picker failed');
  return Promise.all(assets.map(fromAsset));
}

// A quality below 1 makes the library encode a photo again, which drops its location and
// turns HEIC into the JPEG that its name promises.
export const pickers: Pickers = {
  library: async most =>
    fromResponse(
      await launchImageLibrary({
        ...PHOTO_FORMAT,
        mediaType: 'mixed',
        selectionLimit: most,
        assetRepresentationMode: 'compatible',
      }),
    ),

  camera: async kind =>
    fromResponse(
      await launchCamera({
        ...PHOTO_FORMAT,
        mediaType: kind,
        presentationStyle: 'fullScreen',
      }),
    ),

  async documents() {
    const results = await pick({
      mode: 'import',
      allowMultiSelection: true,
    }).catch(error => {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      )
        return [];
      throw error;
    });
    // A package, which is a folder, comes with no name.
    return Promise.all(
      results.map(async ({ uri, name, type, error }) =>
        name && !error
          ? { kind: 'file' as const, uri, name, mime: type ?? UNKNOWN_MIME }
          : unreadable(uri),
      ),
    );
  },

  discard,

  async discardLeftovers() {
    const items = await fs.readDir(fs.TemporaryDirectoryPath);
    await Promise.allSettled(
      items
        .filter(({ name }) => name !== SCRATCH)
        .map(({ path }) => fs.unlink(path)),
    );
  },
};
