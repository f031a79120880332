// The title or one stretch of the body: the system's own text field, kept in step with the draft.
import React, {
  memo,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type RefObject,
} from 'react';
import {
  Pressable,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import { hue } from '../../constants/tokens';
import { useServices } from '../../hooks/runtime';
import { useView } from '../../hooks/useView';
import type { Draft } from '../../journal/draft';
import type { Field } from '../../journal/draftView';
import { FieldMirror } from '../../journal/fieldMirror';
import { caretAt } from '../../journal/splice';
import { setSelection } from '../../utils/setSelection';
import { TextBefore } from './TextBefore';

interface Props extends TextInputProps {
  draft: Draft;
  field: Field;
  /** The field of this page that has the keyboard, if any. It follows the draft's caret. */
  focus: RefObject<Field | undefined>;
  /** Given while dictating, to keep the spoken words in view. */
  reveal?: (field: View, depth: number) => void;
  /** It fills the rest of the page, so that a tap below the text lands in it. */
  last?: boolean;
}

export const DraftField: React.FC<Props> = memo(
  ({ draft, field, focus, reveal, last, style, ...rest }) => {
    const { clock } = useServices();
    const box = useRef<View>(null);
    const input = useRef<TextInput>(null);
    const mirror = useMemo(
      () => new FieldMirror(draft, field, clock),
      [draft, field, clock],
    );
    const text = useView(draft, () => draft.textOf(field));
    const caret = useView(draft, view =>
      view.caret?.field === field ? view.caret : undefined,
    );

    // A plain value and no selection prop: anything else would break a pinyin composition.
    useLayoutEffect(() => {
      const selection = mirror.rendered(text, caret);
      if (!input.current) return;
      if (selection)
        setSelection(input.current, selection.start, selection.end);
      if (caret && focus.current !== undefined && focus.current !== field)
        input.current.focus();
    }, [mirror, text, caret, focus, field]);

    // The caret's depth is the field's own height at the end of the text, and otherwise that of the text before it.
    const [depths, setDepths] = useState({ whole: 0, before: 0 });
    const inside =
      reveal !== undefined && caret !== undefined && caret.end < text.length;
    const depth = caret && (inside ? depths.before : depths.whole);
    useEffect(() => {
      if (depth && box.current) reveal?.(box.current, depth);
    }, [depth, reveal]);
    const measured =
      (name: keyof typeof depths): TextInputProps['onLayout'] =>
      ({ nativeEvent: { layout } }) =>
        setDepths(old => ({ ...old, [name]: layout.height }));

    return (
      <>
        <View ref={box} collapsable={false} onLayout={measured('whole')}>
          {inside && (
            <TextBefore
              text={text.slice(0, caret.end)}
              style={style}
              onLayout={measured('before')}
            />
          )}
          <TextInput
            {...rest}
            ref={input}
            multiline
            scrollEnabled={false}
            value={text}
            onChangeText={changed => mirror.changed(changed)}
            onSelectionChange={({ nativeEvent }) =>
              mirror.selected(
                nativeEvent.selection,
                (nativeEvent as { text?: string }).text,
              )
            }
            onFocus={() => {
              focus.current = field;
              mirror.focused();
            }}
            onBlur={() => {
              if (focus.current === field) focus.current = undefined;
            }}
            placeholderTextColor={hue.softInk}
            selectionColor={hue.accent}
            style={[styles.input, style]}
          />
        </View>
        {last && (
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => {
              draft.moveCaret({ field, ...caretAt(text.length) });
              input.current?.focus();
            }}
            style={styles.below}
          />
        )}
      </>
    );
  },
);

const styles = StyleSheet.create({
  input: { color: hue.ink },
  below: { flexGrow: 1, minHeight: 96 },
});
