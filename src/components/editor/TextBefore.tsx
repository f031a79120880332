// An unseen copy of the text before the caret. Its height is how far down the field the caret is.
import React from 'react';
import { StyleSheet, Text, View, type TextProps } from 'react-native';

interface Props extends Pick<TextProps, 'style' | 'onLayout'> {
  text: string;
}

export const TextBefore: React.FC<Props> = ({ text, style, onLayout }) => {
  // In two parts, so that a spoken word lays out only its own paragraph again.
  const paragraph = text.lastIndexOf('\n');
  return (
    <View aria-hidden onLayout={onLayout} style={styles.unseen}>
      {paragraph >= 0 && (
        <Text style={[style, styles.joined]}>{text.slice(0, paragraph)}.</Text>
      )}
      <Text style={[style, styles.joined]}>{text.slice(paragraph + 1)}.</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  unseen: {
    position: 'absolute',
    left: 0,
    right: 0,
    opacity: 0,
    pointerEvents: 'none',
  },
  joined: { paddingTop: 0, paddingBottom: 0 },
});
