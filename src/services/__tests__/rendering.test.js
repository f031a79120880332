import { NativeModules, PixelRatio } from 'react-native';

const captureRef = jest.fn(async () => '/9j/');
NativeModules.RNViewShot = { captureRef };
jest.mock('../transcoder', () => ({}));
const { rendering } = require('../rendering');

test.each([2, 3])(
  'a page has the same pixels on a %ix screen, and passes through no file',
  async scale => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(scale);
    const jpeg = await rendering.capture(42, { width: 1080, height: 1530 });
    expect([...jpeg]).toEqual([0xff, 0xd8, 0xff]);
    const [tag, options] = captureRef.mock.lastCall;
    expect(tag).toBe(42);
    expect([options.width * scale, options.height * scale]).toEqual([
      1080, 1530,
    ]);
    expect(options).toMatchObject({ format: 'jpg', result: 'base64' });
  },
);
