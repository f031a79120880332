// Settings' sync switch: whether it is on, what it says, and what the user can do about it.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dayLabel, timeLabel } from '../locales/dates';
import { selectIsPro } from '../store/entitlement';
import { selectSettings } from '../store/selectors';
import { switchSyncOff, switchSyncOn } from '../store/sync';
import {
  identityAccepted,
  selectSyncStatus,
  syncRequested,
} from '../store/syncStatus';
import { findIdentity } from '../sync/identity';
import type { SyncTrouble } from '../types/sync';
import { useAct, useJournal, useServices } from './runtime';
import { useConfirm } from './useConfirm';

interface Remedy {
  label: string;
  onPress: () => void;
}

export interface SyncSwitch {
  /** The build names a server. */
  available: boolean;
  on: boolean;
  /** Switching on leads to the Paywall. */
  locked: boolean;
  detail: string;
  trouble?: SyncTrouble;
  remedy?: Remedy;
  turn(on: boolean): Promise<void>;
}

function useHasSyncedBefore(on: boolean): boolean {
  const { keychain } = useServices().sync;
  const [found, setFound] = useState(false);
  useEffect(() => {
    findIdentity(keychain).then(
      identity => setFound(identity !== undefined),
      () => setFound(false),
    );
  }, [keychain, on]);
  return found;
}

export function useSyncSwitch(): SyncSwitch {
  const { t } = useTranslation();
  const act = useAct();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const available = useServices().sync.backend !== undefined;
  const { syncEnabled, lastSyncAt } = useJournal(selectSettings);
  const status = useJournal(selectSyncStatus);
  const isPro = useJournal(selectIsPro);
  const on = available && syncEnabled;
  const syncedBefore = useHasSyncedBefore(on);
  const [refusal, setRefusal] = useState<SyncTrouble>();
  const trouble = on ? status.trouble : refusal;
  const seePlans = (): void => navigation.navigate('Paywall');

  async function turn(wanted: boolean): Promise<void> {
    setRefusal(undefined);
    if (!wanted) return act(switchSyncOff());
    const result = await act(switchSyncOn());
    if (result === 'needsPro') seePlans();
    else if (result !== 'on') setRefusal(result);
  }

  async function askAboutAccount(): Promise<void> {
    const agreed = await confirm({
      title: t('sync.useAccountTitle'),
      message: t('sync.useAccountHelp'),
      yes: t('sync.title'),
    });
    if (agreed) act(identityAccepted());
  }

  function remedy(): Remedy | undefined {
    if (!on || !trouble) return undefined;
    if (trouble === 'otherIdentity')
      return { label: t('sync.useAccount'), onPress: askAboutAccount };
    if (trouble === 'paused' && !isPro)
      return { label: t('sync.seePlans'), onPress: seePlans };
    return { label: t('common.retry'), onPress: () => act(syncRequested()) };
  }

  function headline(): string {
    if (!available) return t('sync.off');
    if (!on) return t(syncedBefore && !isPro ? 'sync.offLapsed' : 'sync.off');
    if (trouble === 'paused') return t('sync.paused');
    if (status.busy) return t('sync.busy');
    if (!lastSyncAt) return t('sync.never');
    return t('sync.synced', {
      day: dayLabel(lastSyncAt),
      time: timeLabel(lastSyncAt),
    });
  }

  const count = on ? status.waiting : 0;
  return {
    available,
    on,
    locked: available && !on && !isPro && !syncedBefore,
    detail: headline() + (count > 0 ? `\n${t('sync.waiting', { count })}` : ''),
    trouble,
    remedy: remedy(),
    turn,
  };
}
