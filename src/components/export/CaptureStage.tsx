// Mounts the page that is being exported, behind the screen, and says when it can be captured.
import React, { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ExportError } from '../../export/refusals';
import type { Pose } from '../../hooks/useExportRun';
import type { Attachment } from '../../types/model';
import { KeepsakePage } from './pages/KeepsakePage';

interface Props {
  /** Give each pose its own `key`. */
  pose: Pose;
}

export const CaptureStage: React.FC<Props> = ({ pose }) => {
  const { keepsake, index, ready, fail } = pose;
  const page = useRef<View>(null);
  const photos = keepsake.leaves[index].parts.filter(
    part => part.content.kind === 'photo',
  ).length;
  const drawn = useRef(new Set<string>());
  useEffect(() => {
    if (photos === 0 && page.current) ready(page.current);
  }, [photos, ready]);
  const onPhoto = (photo: Attachment, fine: boolean): void => {
    if (!fine) fail(new ExportError('unreadable', photo));
    else if (drawn.current.add(photo.id).size === photos && page.current)
      ready(page.current);
  };
  return (
    <View aria-hidden style={styles.stage}>
      <KeepsakePage
        ref={page}
        keepsake={keepsake}
        index={index}
        onPhoto={onPhoto}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
