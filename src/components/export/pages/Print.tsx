// One line of a page's own wording, such as its date, placed by the middle of its height.
import React from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import { TYPEFACES } from './typefaces';

interface Props {
  x: number;
  y: number;
  width: number;
  size: number;
  face: keyof typeof TYPEFACES;
  colour: string;
  align?: TextStyle['textAlign'];
  bold?: boolean;
  spacing?: number;
  /** In degrees. */
  turn?: number;
  children: string;
}

export const Print: React.FC<Props> = props => {
  const lineHeight = Math.round(props.size * 1.5);
  const style: TextStyle = {
    left: props.x,
    top: props.y - lineHeight / 2,
    width: props.width,
    lineHeight,
    fontSize: props.size,
    fontFamily: TYPEFACES[props.face],
    fontWeight: props.bold ? '700' : '400',
    color: props.colour,
    textAlign: props.align,
    letterSpacing: props.spacing,
    transform: props.turn ? [{ rotate: `${props.turn}deg` }] : undefined,
  };
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.placed, style]}
    >
      {props.children}
    </Text>
  );
};

const styles = StyleSheet.create({ placed: { position: 'absolute' } });
