import fs from 'node:fs';
import { dirname } from 'node:path';
import { pathToFileURL } from 'node:url';
import { NativeModules } from 'react-native';
import { NoCameraError } from '../../types/media';
import { fakeFileSystem } from './fixtures/fileSystem';

const disk = fakeFileSystem();
const imagePicker = jest.fn();
const launch = (options, callback) => callback(imagePicker(options));
const pick = jest.fn();
const viewDocument = jest.fn();
Object.assign(NativeModules, {
  ReactNativeFs: {
    ...disk.module,
    readDir: async folder =>
      fs.readdirSync(folder).map(name => ({ name, path: folder + name })),
  },
  ImagePicker: { launchCamera: launch, launchImageLibrary: launch },
  RNDocumentPicker: { pick },
  RNDocumentViewer: { viewDocument },
});
const { pickers } = require('../pickers');
const { viewer } = require('../viewer');

afterEach(() => {
  disk.erase();
  [imagePicker, pick, viewDocument].forEach(call => call.mockReset());
});

function temporary(name) {
  const path = `${disk.root}/tmp/${name}`;
  fs.mkdirSync(dirname(path), { recursive: true });
  fs.writeFileSync(path, 'bytes');
  return pathToFileURL(path).href;
}
const exists = uri => fs.existsSync(new URL(uri));
const coded = code => Object.assign(new Error('Refused'), { code });

describe('the library and the camera', () => {
  test('ask for a photo encoded again, which drops its location, and save nothing to Photos', async () => {
    imagePicker.mockReturnValue({ didCancel: true });
    expect(await pickers.library(7)).toEqual([]);
    expect(await pickers.camera('photo')).toEqual([]);
    const [[library], [camera]] = imagePicker.mock.calls;
    expect(library).toMatchObject({
      mediaType: 'mixed',
      selectionLimit: 7,
      assetRepresentationMode: 'compatible',
    });
    expect(camera.mediaType).toBe('photo');
    for (const options of [library, camera]) {
      expect(options.quality).toBeLessThan(1);
      expect(Math.min(options.maxWidth, options.maxHeight)).toBe(4096);
      expect(options).toMatchObject({
        saveToPhotos: false,
        includeExtra: false,
        includeBase64: false,
      });
    }
  });

  test('give each item in order, with null for one that iCloud did not deliver', async () => {
    const sides = { width: 4032, height: 3024 };
    const [photo, video, empty] = ['a.jpg', 'b.mov', 'c.jpg'].map(temporary);
    imagePicker.mockReturnValue({
      assets: [
        {
          uri: photo,
          fileName: 'a.jpg',
          fileSize: 5,
          type: 'image/jpg',
          ...sides,
        },
        {},
        { uri: `${photo}.absent`, fileName: 'absent.jpg', type: 'image/jpg' },
        { uri: empty, fileName: 'c.jpg', fileSize: 0, type: 'image/jpg' },
        {
          uri: video,
          fileName: 'IMG_1.MOV',
          fileSize: 5,
          type: 'video/quicktime',
          duration: 2.5,
          ...sides,
        },
      ],
    });
    expect(await pickers.library(5)).toEqual([
      {
        kind: 'photo',
        uri: photo,
        name: 'a.jpg',
        mime: 'image/jpeg',
        ...sides,
      },
      null,
      null,
      null,
      {
        kind: 'video',
        uri: video,
        name: 'IMG_1.MOV',
        mime: 'video/quicktime',
        durationMs: 2500,
      },
    ]);
    expect([photo, video, empty].map(exists)).toEqual([true, true, false]);
  });

  test('tell a missing camera from another failure', async () => {
    imagePicker.mockReturnValueOnce({ errorCode: 'camera_unavailable' });
    await expect(pickers.camera('video')).rejects.toThrow(NoCameraError);
    imagePicker.mockReturnValueOnce({ errorCode: 'others' });
    await expect(pickers.camera('video')).rejects.toThrow('The picker failed');
  });
});

describe('the document picker', () => {
  test('gives copies under their own names, and removes one that cannot be used', async () => {
    const name = '100% 想法 #1.pdf';
    const [pdf, bare] = [name, 'LICENSE'].map(temporary);
    const bundle = new URL('.', temporary('Notes.rtfd/text.rtf')).href;
    pick.mockResolvedValue([
      { uri: pdf, name, type: 'application/pdf', error: null },
      { uri: bundle, name: null, type: null, error: 'Not a file' },
      { uri: bare, name: 'LICENSE', type: null, error: null },
    ]);
    expect(await pickers.documents()).toEqual([
      { kind: 'file', uri: pdf, name, mime: 'application/pdf' },
      null,
      {
        kind: 'file',
        uri: bare,
        name: 'LICENSE',
        mime: 'application/octet-stream',
      },
    ]);
    // In the other mode, attaching would move the user's own file.
    expect(pick.mock.calls[0][0].mode).toBe('import');
    expect([pdf, bundle].map(exists)).toEqual([true, false]);
  });

  test('takes Cancel for no error, and nothing else', async () => {
    pick.mockRejectedValueOnce(coded('OPERATION_CANCELED'));
    expect(await pickers.documents()).toEqual([]);
    pick.mockRejectedValueOnce(coded('NULL_PRESENTER'));
    await expect(pickers.documents()).rejects.toThrow('Refused');
  });
});

test('a copy is discarded whatever its name, also twice', async () => {
  const uri = temporary('100% 想法 #1?.txt');
  await pickers.discard(uri);
  await pickers.discard(uri);
  expect(exists(uri)).toBe(false);
});

test('leftovers go, and the scratch folder is left to its owner', async () => {
  ['a.jpg', 'app-Inbox/b.pdf', 'scratch/c.m4a'].forEach(temporary);
  await pickers.discardLeftovers();
  expect(fs.readdirSync(`${disk.root}/tmp`)).toEqual(['scratch']);
});

describe('the viewer', () => {
  const show = () => viewer.show('media/a b.pdf', { title: '想法.pdf' });

  test('opens an encoded address, to read only, under the original name', async () => {
    viewDocument.mockResolvedValue(null);
    expect(await show()).toBe(true);
    const [uri, permissions, , title] = viewDocument.mock.calls[0];
    expect([uri, permissions, title]).toEqual([
      `file://${disk.root}/Documents/media/a%20b.pdf`,
      'read',
      '想法.pdf',
    ]);
  });

  test('tells a kind that it cannot show from a failure', async () => {
    viewDocument.mockRejectedValueOnce(coded('UNABLE_TO_OPEN_FILE_TYPE'));
    expect(await show()).toBe(false);
    viewDocument.mockRejectedValueOnce(coded('NULL_PRESENTER'));
    await expect(show()).rejects.toThrow('Refused');
  });
});
