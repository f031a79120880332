// The Editor's page: the title, then stretches of text with the attachments between them.
import React, { Fragment, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { gap, typeScale } from '../../constants/tokens';
import { useCaretInView } from '../../hooks/useCaretInView';
import type { Editing } from '../../hooks/useEditing';
import { useView } from '../../hooks/useView';
import type { Field } from '../../journal/draftView';
import { caretAt } from '../../journal/splice';
import { AttachmentBlock } from '../media/AttachmentBlock';
import { DraftField } from './DraftField';

/** The bar that rides on the keyboard, and a line to spare. */
const ABOVE_KEYBOARD = 110;

interface Props extends Editing {
  autoFocus: boolean;
}

export const DraftPage: React.FC<Props> = ({ draft, dictation, autoFocus }) => {
  const { t } = useTranslation();
  const { scroller, page, scrollProps, reveal } = useCaretInView();
  const focus = useRef<Field>(undefined);
  const attachments = useView(draft, view => view.attachments);
  const dictating = useView(dictation, view => view.phase !== 'idle');
  const shared = { draft, focus, reveal: dictating ? reveal : undefined };

  // Backspace at the start of a stretch steps back over the media. It never deletes it.
  const stepBack: TextInputProps['onKeyPress'] = event => {
    const { field, end } = draft.caret;
    if (
      event.nativeEvent.key !== 'Backspace' ||
      field === 'title' ||
      field === 0 ||
      end > 0
    )
      return;
    event.preventDefault();
    draft.moveCaret({
      field: field - 1,
      ...caretAt(draft.textOf(field - 1).length),
    });
  };
  const promptFor = (index: number): string | undefined => {
    if (attachments.length === 0) return t('editor.bodyPrompt');
    return index === attachments.length ? t('editor.keepWriting') : undefined;
  };
  const stretch = (index: number): React.ReactNode => (
    <DraftField
      {...shared}
      testID="idea-body"
      field={index}
      last={index === attachments.length}
      autoFocus={autoFocus && index === 0}
      aria-label={
        index === 0
          ? t('editor.body')
          : t('editor.bodyAfter', { number: index })
      }
      placeholder={promptFor(index)}
      onKeyPress={stepBack}
      style={styles.body}
    />
  );

  return (
    <KeyboardAwareScrollView
      ref={scroller}
      {...scrollProps}
      bottomOffset={ABOVE_KEYBOARD}
      extraKeyboardSpace={gap.xl}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View ref={page} collapsable={false} style={styles.page}>
        <DraftField
          {...shared}
          testID="idea-title"
          field="title"
          aria-label={t('editor.title')}
          placeholder={t('editor.titlePrompt')}
          returnKeyType="next"
          submitBehavior="submit"
          blurOnSubmit
          onSubmitEditing={() =>
            draft.moveCaret({ field: 0, ...caretAt(draft.textOf(0).length) })
          }
          style={styles.title}
        />
        {stretch(0)}
        {attachments.map((attachment, index) => (
          <Fragment key={attachment.id}>
            <AttachmentBlock
              draft={draft}
              attachment={attachment}
              reveal={reveal}
            />
            {stretch(index + 1)}
          </Fragment>
        ))}
      </View>
    </KeyboardAwareScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  page: { flexGrow: 1, paddingHorizontal: 20 },
  title: {
    ...typeScale.aside,
    fontWeight: '600',
    paddingTop: gap.s,
    paddingBottom: gap.xs,
  },
  body: { ...typeScale.prose, paddingTop: 6, paddingBottom: 6 },
});
