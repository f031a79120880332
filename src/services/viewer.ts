// Showing a photo or a file in Quick Look.
import {
  errorCodes,
  isErrorWithCode,
  viewDocument,
} from '@react-native-documents/viewer';
import type { Viewer } from '../types/media';
import { fileUrl } from './paths';

export const viewer: Viewer = {
  async show(path, { title }) {
    try {
      await viewDocument({
        uri: fileUrl(path),
        headerTitle: title,
        presentationStyle: 'fullScreen',
      });
      return true;
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE
      )
        return false;
      throw error;
    }
  },
};
