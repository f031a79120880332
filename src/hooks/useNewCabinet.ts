import { useNavigation } from '@react-navigation/native';
import { selectCabinetNeedsPro } from '../store/cabinets';
import { selectIsWhole } from '../store/selectors';
import { useJournal } from './runtime';

export interface NewCabinet {
  /** The limit cannot be judged until the whole journal has loaded. */
  ready: boolean;
  locked: boolean;
  /** Opens the form, or the Paywall. */
  begin(forIdeaId?: string): void;
}

export function useNewCabinet(): NewCabinet {
  const navigation = useNavigation();
  const locked = useJournal(selectCabinetNeedsPro);
  return {
    ready: useJournal(selectIsWhole),
    locked,
    begin: forIdeaId =>
      locked
        ? navigation.navigate('Paywall')
        : navigation.navigate('CabinetForm', { forIdeaId }),
  };
}
