// Access to the microphone, the camera and speech recognition.
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import type { Permissions } from '../types/device';

const IOS_NAMES = {
  microphone: PERMISSIONS.IOS.MICROPHONE,
  camera: PERMISSIONS.IOS.CAMERA,
  speech: PERMISSIONS.IOS.SPEECH_RECOGNITION,
} as const;

export const permissions: Permissions = {
  request: async ability =>
    (await request(IOS_NAMES[ability])) === RESULTS.GRANTED,
  openSettings: () => openSettings('application'),
};
