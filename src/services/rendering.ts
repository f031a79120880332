// Pictures of views, through react-native-view-shot.
import { toByteArray } from 'base64-js';
import type { Component } from 'react';
import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Rendering } from '../types/rendering';
import { keepScreenAwake } from './screenAwake';
import { transcoder } from './transcoder';

export const rendering: Rendering = {
  async capture(view, { width, height }) {
    // React commits a view a frame before UIKit has it.
    await new Promise(drawn => requestAnimationFrame(drawn));
    return toByteArray(
      await captureRef(view as Component, {
        format: 'jpg',
        quality: 0.9,
        // The library's own temporary files would lie outside the scratch folder.
        result: 'base64',
        // It takes points, and multiplies them by the screen's scale.
        width: width / PixelRatio.get(),
        height: height / PixelRatio.get(),
      }),
    );
  },
  stayAwake: keepScreenAwake,
  transcoder,
};
