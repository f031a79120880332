// A photo, which opens full size. iOS decodes it at the size of its box, and only near the screen.
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { hue } from '../../constants/tokens';
import { useNearScreen } from '../../hooks/useNearScreen';
import { useOpening } from '../../hooks/useOpening';
import { Tappable } from '../common/Tappable';
import { mediaStyles, nameOf, ratioOf, type MediaProps } from './looks';
import { Placeholder } from './Placeholder';

export const PhotoView: React.FC<MediaProps> = ({
  attachment,
  uri,
  height,
  accessory,
}) => {
  const { t } = useTranslation();
  const [frame, near] = useNearScreen();
  const [broken, setBroken] = useState<string>();
  const open = useOpening(attachment, nameOf(attachment));
  if (uri && broken === uri)
    return (
      <Placeholder
        attachment={attachment}
        why={t('media.unshowable')}
        accessory={accessory}
      />
    );
  const aspectRatio = ratioOf(attachment);
  return (
    <View
      ref={frame}
      style={[
        mediaStyles.frame,
        styles.ground,
        { maxWidth: height && height * aspectRatio },
      ]}
    >
      <Tappable
        aria-label={t('media.openPhoto')}
        onPress={open}
        style={{ aspectRatio }}
      >
        {near && uri && (
          <Image
            source={{ uri }}
            resizeMode="cover"
            onError={() => setBroken(uri)}
            accessibilityIgnoresInvertColors
            style={mediaStyles.filling}
          />
        )}
      </Tappable>
      <View style={mediaStyles.corner}>{accessory}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  ground: { alignSelf: 'center', backgroundColor: hue.well },
});
