// Picks the app's language.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useAct, useJournal } from '../../hooks/runtime';
import type { SheetControl } from '../../hooks/useSheet';
import { changeSettings } from '../../store/commit';
import { selectSettings } from '../../store/selectors';
import { settingsSchema } from '../../types/model';
import { Sheet } from '../common/Sheet';
import { TileRow } from '../common/TileRow';

interface Props {
  control: SheetControl;
}

export const LanguageSheet: React.FC<Props> = ({ control }) => {
  const { t } = useTranslation();
  const act = useAct();
  const current = useJournal(state => selectSettings(state).language);
  return (
    <Sheet control={control} title={t('settings.language')}>
      {settingsSchema.shape.language.options.map(language => (
        <TileRow
          key={language}
          label={t(`settings.languages.${language}`)}
          chosen={language === current}
          onPress={() => {
            void act(changeSettings({ language }));
            void control.hide();
          }}
        />
      ))}
    </Sheet>
  );
};
