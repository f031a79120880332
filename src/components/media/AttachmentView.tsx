// One attachment, to look at or play.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useJournal } from '../../hooks/runtime';
import { useFileUri } from '../../hooks/useFileUri';
import { rowOf } from '../../journal/table';
import type { Attachment } from '../../types/model';
import { AudioView } from './AudioView';
import { FileView } from './FileView';
import { PhotoView } from './PhotoView';
import { Placeholder } from './Placeholder';
import { VideoView } from './VideoView';

const VIEWS = {
  photo: PhotoView,
  video: VideoView,
  audio: AudioView,
  file: FileView,
};

interface Props {
  attachment: Attachment;
  /** Makes it fit exactly this height. A recording or a file needs 64. */
  height?: number;
  /** A button at its corner or its end. */
  accessory?: React.ReactNode;
}

export const AttachmentView: React.FC<Props> = ({
  attachment: given,
  height,
  accessory,
}) => {
  const { t } = useTranslation();
  // The store hears of a file that sync has fetched even while the draft has unsaved words.
  const attachment =
    useJournal(state => rowOf(state.journal.attachments, given.id)) ?? given;
  const syncing = useJournal(state => state.journal.settings.syncEnabled);
  const uri = useFileUri(attachment);
  const KindView = VIEWS[attachment.kind];
  const awaited = syncing && attachment.revision !== undefined;
  return (
    <View
      testID={`attachment-${attachment.kind}`}
      style={height !== undefined && [styles.box, { height }]}
    >
      {uri === null ? (
        <Placeholder
          attachment={attachment}
          why={t(awaited ? 'media.awaited' : 'media.missing')}
          accessory={accessory}
        />
      ) : (
        <KindView
          key={attachment.id}
          attachment={attachment}
          uri={uri}
          height={height}
          accessory={accessory}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: { justifyContent: 'center', overflow: 'hidden' },
});
