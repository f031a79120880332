import Toast from 'react-native-toast-message';

export interface Announcement {
  text: string;
  action?: { label: string; onPress: () => void };
}

/** Shows a short message above the bottom bar. */
export const announce = (text: string, action?: Announcement['action']): void =>
  Toast.show({
    type: 'announcement',
    props: { text, action },
    visibilityTime: action ? 6000 : 4000,
  });
