import {
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { CABINET_ICONS } from '../constants/cabinetIcons';
import { CABINET_SWATCHES } from '../constants/tokens';
import {
  deleteCabinet,
  isCabinetName,
  saveCabinet,
  type CabinetLook,
} from '../store/cabinets';
import { selectCabinet, selectCabinets } from '../store/selectors';
import { useAct, useJournal } from './runtime';
import { useConfirm } from './useConfirm';

export interface CabinetForm {
  look: CabinetLook;
  change(changes: Partial<CabinetLook>): void;
  nameMissing: boolean;
  save(): void;
  remove(): Promise<void>;
}

export function useCabinetForm(
  cabinetId?: string,
  forIdeaId?: string,
): CabinetForm {
  const act = useAct();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const cabinet = useJournal(state => selectCabinet(state, cabinetId));
  const cabinets = useJournal(selectCabinets);
  const [initial] = useState<CabinetLook>(() => {
    const swatches = Object.values(CABINET_SWATCHES);
    const unused = swatches.find(swatch =>
      cabinets.every(({ colour }) => colour !== swatch),
    );
    return {
      name: cabinet?.name ?? '',
      colour: cabinet?.colour ?? unused ?? swatches[0],
      icon: cabinet?.icon ?? CABINET_ICONS[0],
    };
  });
  const [look, setLook] = useState(initial);
  const [tried, setTried] = useState(false);
  const finished = useRef(false);

  usePreventRemove(!shallowEqual(look, initial), async ({ data }) => {
    const question = {
      title: t('cabinets.discardQuestion'),
      yes: t('cabinets.discard'),
      destructive: true,
    };
    if (finished.current || (await confirm(question)))
      navigation.dispatch(data.action);
  });

  return {
    look,
    change: changes => setLook(old => ({ ...old, ...changes })),
    nameMissing: tried && look.name.trim() === '',
    save() {
      setTried(true);
      if (finished.current || !isCabinetName(look.name)) return;
      finished.current = act(saveCabinet(look, cabinetId, forIdeaId));
      if (finished.current) navigation.goBack();
      else navigation.navigate('Paywall');
    },
    async remove() {
      const question = {
        title: t('cabinets.deleteQuestion', { name: initial.name }),
        message: t('cabinets.deleteWarning'),
        yes: t('common.delete'),
        destructive: true,
      };
      if (!cabinetId || !(await confirm(question))) return;
      finished.current = true;
      void act(deleteCabinet(cabinetId));
      navigation.dispatch(StackActions.popTo('Cabinets'));
    },
  };
}
