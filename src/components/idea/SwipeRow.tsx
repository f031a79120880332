// A row that is tapped to open, swiped right to favourite and left to archive.
import React, { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { corner, gap, hue, lift } from '../../constants/tokens';
import { useMarking, type Mark } from '../../hooks/useMarking';
import type { Idea } from '../../types/model';
import { Glyph } from '../common/Glyph';
import { Label } from '../common/Label';
import { TONES } from '../common/tones';

const REACH = 72;

interface Props {
  idea: Idea;
  /** What VoiceOver reads. */
  label: string;
  onOpen: () => void;
  children: React.ReactNode;
}

export const SwipeRow: React.FC<Props> = ({
  idea,
  label,
  onOpen,
  children,
}) => {
  const { t } = useTranslation();
  const mark = useMarking();
  const row = useRef<SwipeableMethods>(null);
  const shownId = useRef(idea.id);
  // The list recycles a row, open or not, for another idea.
  useLayoutEffect(() => {
    if (shownId.current !== idea.id) row.current?.reset();
    shownId.current = idea.id;
  }, [idea.id]);

  const names = {
    favourite: t(idea.favourite ? 'editor.unfavourite' : 'editor.favourite'),
    archived: t(idea.archived ? 'editor.unarchive' : 'editor.archive'),
  };
  const toggle = (which: Mark): void => mark(idea.id, which, !idea[which]);
  const behind = (which: Mark): React.ReactNode => {
    const { ground, ink } = TONES[which === 'favourite' ? 'warm' : 'tinted'];
    return (
      <View aria-hidden style={[styles.behind, { backgroundColor: ground }]}>
        <Glyph name={which === 'favourite' ? 'star' : 'archive'} colour={ink} />
        <Label variant="caption" colour={ink} numberOfLines={1}>
          {names[which]}
        </Label>
      </View>
    );
  };

  return (
    <Swipeable
      ref={row}
      leftThreshold={REACH}
      rightThreshold={REACH}
      overshootFriction={4}
      containerStyle={styles.container}
      renderLeftActions={() => behind('favourite')}
      renderRightActions={() => behind('archived')}
      onSwipeableWillOpen={direction => {
        row.current?.close();
        toggle(direction === SwipeDirection.RIGHT ? 'favourite' : 'archived');
      }}
    >
      <Pressable
        testID="idea-row"
        role="button"
        aria-label={label}
        accessibilityActions={Object.entries(names).map(([name, text]) => ({
          name,
          label: text,
        }))}
        onAccessibilityAction={event =>
          toggle(event.nativeEvent.actionName as Mark)
        }
        onPress={onOpen}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        {children}
      </Pressable>
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: corner.m,
    backgroundColor: hue.card,
    ...lift.card,
  },
  pressed: { backgroundColor: hue.well },
  behind: {
    width: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.xs,
    borderRadius: corner.m,
  },
});
