// When the screens fail: saves the open draft, reports the fault and offers a way back in.
import React, { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useAct, useJournal, useServices } from '../../hooks/runtime';
import { flushDrafts } from '../../store/drafts';
import { EmptyState } from './EmptyState';
import { PushButton } from './PushButton';

interface BoundaryProps extends React.PropsWithChildren {
  onError(error: unknown): void;
}

class Boundary extends React.Component<BoundaryProps, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): React.ReactNode {
    return this.state.failed ? null : this.props.children;
  }
}

export const CrashGuard: React.FC<React.PropsWithChildren> = ({ children }) => {
  const { t } = useTranslation();
  const { crashes } = useServices();
  const act = useAct();
  const unsaved = useJournal(state => state.journal.unsaved);
  const [crash, setCrash] = useState<'kept' | 'lastWordsLost'>();

  const onError = useCallback(
    (error: unknown) => {
      try {
        act(flushDrafts());
        setCrash(earlier => earlier ?? 'kept');
      } catch {
        setCrash('lastWordsLost');
      }
      void crashes.report(error);
    },
    [act, crashes],
  );
  useEffect(() => crashes.listen(onError), [crashes, onError]);

  if (!crash) return <Boundary onError={onError}>{children}</Boundary>;
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState
        glyph="alert-circle"
        title={t('crash.title')}
        text={unsaved ? t('common.notSavedHelp') : t(`crash.${crash}`)}
      >
        <PushButton
          label={t('crash.reopen')}
          onPress={() => setCrash(undefined)}
        />
      </EmptyState>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
});
