// The system's switch, in the app's colours.
import React from 'react';
import { Switch, type SwitchProps } from 'react-native';
import { hue } from '../../constants/tokens';

/** react-native-web's own prop. Its thumb is otherwise teal. */
const WEB_THUMB = { activeThumbColor: hue.onFill };

export const Toggle: React.FC<SwitchProps> = props => (
  <Switch
    trackColor={{ true: hue.accent, false: hue.line }}
    {...WEB_THUMB}
    {...props}
  />
);
