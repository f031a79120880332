// Children in equal columns.
import React from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  columns: number;
  spacing: number;
}

export const Grid: React.FC<Props> = ({
  columns,
  spacing,
  children,
  style,
  ...rest
}) => (
  <View {...rest} style={[styles.grid, { margin: -spacing / 2 }, style]}>
    {React.Children.map(children, child => (
      <View
        style={[
          styles.cell,
          {
            width: `${Math.floor(10000 / columns) / 100}%`,
            padding: spacing / 2,
          },
        ]}
      >
        {child}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexDirection: 'row' },
});
