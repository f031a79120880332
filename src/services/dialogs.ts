// Questions, in the system's alert.
import { Alert } from 'react-native';
import type { Dialogs } from '../types/device';

export const dialogs: Dialogs = {
  confirm: ({ title, message, yes, no, destructive }) =>
    new Promise(answer =>
      Alert.alert(title, message, [
        { text: no, style: 'cancel', onPress: () => answer(false) },
        {
          text: yes,
          style: destructive ? 'destructive' : 'default',
          onPress: () => answer(true),
        },
      ]),
    ),
};
