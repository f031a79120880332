// Meets old ideas again, one card at a time.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/EmptyState';
import { PushButton } from '../components/common/PushButton';
import { RoundButton } from '../components/common/RoundButton';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { LoadNotice } from '../components/idea/LoadNotice';
import { Deck } from '../components/review/Deck';
import { ScopeButton } from '../components/review/ScopeButton';
import { useJournal } from '../hooks/runtime';
import { useReview } from '../hooks/useReview';
import { selectIsNarrowed } from '../store/review';
import type { ScreenProps } from '../types/routes';

export const ReviewScreen: React.FC<ScreenProps<'Review'>> = ({
  navigation,
}) => {
  const { t } = useTranslation();
  const { standing, swipe, undo, restart } = useReview();
  const narrowed = useJournal(selectIsNarrowed);

  const content = (): React.ReactNode => {
    if (!standing) return <LoadNotice />;
    const { card, handled, left } = standing;
    if (card)
      return <Deck id={card.id} handled={handled} left={left} swipe={swipe} />;
    if (handled > 0) {
      return (
        <EmptyState
          glyph="checkmark-done"
          title={t('review.finished')}
          text={t('review.finishedHelp', { count: handled })}
        >
          <PushButton label={t('review.restart')} onPress={restart} />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        glyph="albums"
        title={t('review.nothing')}
        text={t(narrowed ? 'review.nothingInScope' : 'review.nothingHelp')}
      >
        {!narrowed && (
          <PushButton
            glyph="add"
            label={t('home.newIdea')}
            onPress={() => navigation.navigate('Editor')}
          />
        )}
      </EmptyState>
    );
  };
  const actions = (
    <>
      {undo && (
        <RoundButton
          glyph="arrow-undo-outline"
          variant="bare"
          label={t('review.undo')}
          onPress={undo}
        />
      )}
      {standing?.card && (
        <RoundButton
          glyph="refresh"
          variant="bare"
          label={t('review.restart')}
          onPress={restart}
        />
      )}
      <ScopeButton />
    </>
  );
  return (
    <ScreenFrame tab="Review" title={t('common.tabs.Review')} actions={actions}>
      {content()}
    </ScreenFrame>
  );
};
