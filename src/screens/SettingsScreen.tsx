// Backup, sync, Pro and language.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { LanguageSheet } from '../components/settings/LanguageSheet';
import { ProgressCover } from '../components/settings/ProgressCover';
import { RowGroup, type RowGroupProps } from '../components/settings/RowGroup';
import { SyncRow } from '../components/sync/SyncRow';
import { CABINET_SWATCHES, gap } from '../constants/tokens';
import { useJournal } from '../hooks/runtime';
import { useBackups } from '../hooks/useBackups';
import { usePurchasing } from '../hooks/usePurchasing';
import { useSheet } from '../hooks/useSheet';
import { selectSettings } from '../store/selectors';
import type { ScreenProps } from '../types/routes';

export const SettingsScreen: React.FC<ScreenProps<'Settings'>> = ({
  navigation,
}) => {
  const { t } = useTranslation();
  const backups = useBackups();
  const purchasing = usePurchasing();
  const languages = useSheet();
  const language = useJournal(state => selectSettings(state).language);

  const groups: RowGroupProps[] = [
    {
      title: t('settings.groups.backup'),
      rows: [
        {
          label: t('settings.backUp'),
          detail: t('settings.backUpHelp'),
          glyph: 'share-outline',
          colour: CABINET_SWATCHES.green,
          disabled: backups.busy,
          onPress: backups.backUp,
        },
        {
          label: t('settings.restore'),
          detail: t('settings.restoreHelp'),
          glyph: 'time-outline',
          colour: CABINET_SWATCHES.orange,
          disabled: backups.busy,
          onPress: backups.restore,
        },
      ],
      note: backups.note && { ...backups.note, onDismiss: backups.dismiss },
    },
    { title: t('settings.groups.sync'), rows: [<SyncRow />] },
    {
      title: t('settings.groups.pro'),
      rows: [
        {
          label: t('settings.subscription'),
          detail: purchasing.status,
          glyph: 'sparkles-outline',
          onPress: () => navigation.navigate('Paywall'),
        },
        {
          label: t('pro.restore'),
          glyph: 'refresh-outline',
          colour: CABINET_SWATCHES.violet,
          busy: purchasing.busy !== undefined,
          onPress: purchasing.restore,
        },
      ],
      note: purchasing.note && {
        ...purchasing.note,
        onDismiss: purchasing.dismiss,
      },
    },
    {
      title: t('settings.groups.general'),
      rows: [
        {
          label: t('settings.language'),
          detail: t(`settings.languages.${language}`),
          glyph: 'language-outline',
          colour: CABINET_SWATCHES.teal,
          onPress: languages.show,
        },
      ],
    },
  ];

  return (
    <>
      <ScreenFrame title={t('common.tabs.Settings')} tab="Settings">
        <ScrollView contentContainerStyle={styles.content}>
          {groups.map((group, index) => (
            <RowGroup key={index} {...group} />
          ))}
        </ScrollView>
        <LanguageSheet control={languages} />
      </ScreenFrame>
      {backups.step && <ProgressCover step={backups.step} />}
    </>
  );
};

const styles = StyleSheet.create({
  content: { padding: gap.m, gap: gap.m },
});
