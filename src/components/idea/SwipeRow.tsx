// A row that is tapped to open, swiped right to favourite and left to archive.
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { corner, gap, hue, lift } from '../../constants/tokens';
import { useMarking, type Mark } from '../../hooks/useMarking';
import type { Idea } from '../../types/model';
import { Glyph } from '../common/Glyph';
import { Label } from '../common/Label';
import { TONES } from '../common/tones';

/** Letting go past this counts as a swipe. */
const REACH = 80;
const SLOP: [number, number] = [-12, 12];

const BEHIND = {
  favourite: {
    glyph: 'star',
    tone: 'warm',
    side: { alignItems: 'flex-start' },
  },
  archived: {
    glyph: 'archive',
    tone: 'tinted',
    side: { alignItems: 'flex-end' },
  },
} as const;

function markOf(offset: number): Mark {
  'worklet';
  return offset > 0 ? 'favourite' : 'archived';
}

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
  const offset = useSharedValue(0);
  // What lies behind is drawn only during a drag, and only for the idea dragged: the list recycles rows.
  const [drag, setDrag] = useState<{ id: string; towards: Mark }>();
  const towards = drag?.id === idea.id ? drag.towards : undefined;

  const names = {
    favourite: t(idea.favourite ? 'editor.unfavourite' : 'editor.favourite'),
    archived: t(idea.archived ? 'editor.unarchive' : 'editor.archive'),
  };
  const toggle = (which: Mark): void => mark(idea.id, which, !idea[which]);
  const lean = (which?: Mark): void =>
    setDrag(which && { id: idea.id, towards: which });
  const release = (which: Mark): void => {
    if (drag === undefined || towards) toggle(which);
  };

  const gesture = usePanGesture({
    activeOffsetX: SLOP,
    failOffsetY: SLOP,
    onUpdate: ({ translationX }) => {
      'worklet';
      if (Math.sign(translationX) !== Math.sign(offset.get()))
        scheduleOnRN(lean, markOf(translationX));
      offset.set(translationX);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      if (!canceled && Math.abs(translationX) > REACH)
        scheduleOnRN(release, markOf(translationX));
      offset.set(
        withTiming(0, { duration: 180 }, finished => {
          'worklet';
          if (finished) scheduleOnRN(lean);
        }),
      );
    },
  });
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  const behind = towards && {
    ...BEHIND[towards],
    ...TONES[BEHIND[towards].tone],
  };
  return (
    <View>
      {behind && (
        <View
          aria-hidden
          style={[
            styles.behind,
            behind.side,
            { backgroundColor: behind.ground },
          ]}
        >
          <View style={styles.hint}>
            <Glyph name={behind.glyph} colour={behind.ink} />
            <Label variant="caption" colour={behind.ink}>
              {names[towards]}
            </Label>
          </View>
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={sliding}>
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
            onPress={() => towards || onOpen()}
            style={({ pressed }) => [
              styles.row,
              pressed && !towards && styles.pressed,
            ]}
          >
            {children}
          </Pressable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
};

const styles = StyleSheet.create({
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
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    paddingHorizontal: gap.m,
    borderRadius: corner.m,
  },
  hint: { alignItems: 'center', gap: gap.xs },
});
