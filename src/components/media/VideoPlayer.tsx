// The system's video player. Mount it only in the turn at sound.
import React, { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';

interface Props {
  uri: string;
  onShape: (shape: { width: number; height: number }) => void;
  onEnd: () => void;
  onError: () => void;
  /** Is handed a promise that resolves once the player has left the screen. */
  gone: React.RefObject<Promise<void> | undefined>;
}

export const VideoPlayer: React.FC<Props> = ({
  uri,
  onShape,
  onEnd,
  onError,
  gone,
}) => {
  const fullScreen = useRef(false);
  useEffect(() => {
    let leave: (() => void) | undefined;
    gone.current = new Promise(resolve => (leave = resolve));
    return leave;
  }, [gone]);
  return (
    <Video
      source={{ uri }}
      controls
      paused={false}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onLoad={({ naturalSize }) => onShape(naturalSize)}
      onFullscreenPlayerWillPresent={() => (fullScreen.current = true)}
      onFullscreenPlayerDidDismiss={() => (fullScreen.current = false)}
      // A full-screen player stays for the user to close.
      onEnd={() => fullScreen.current || onEnd()}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
};
