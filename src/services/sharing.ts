// The share sheet. With files alone it offers Save to Photos and Save to Files.
import Share from 'react-native-share';
import type { Sharing } from '../types/device';
import { fileUrl } from './paths';

export const sharing: Sharing = {
  async share(paths) {
    // The library never settles for an empty list.
    if (paths.length > 0)
      await Share.open({ urls: paths.map(fileUrl), failOnCancel: false });
  },
};
