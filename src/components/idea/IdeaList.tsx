// Ideas, newest first: under day headings, or flat where they are search results.
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gap, hue } from '../../constants/tokens';
import { useToday } from '../../hooks/useToday';
import type { Filed } from '../../journal/filing';
import { dayLabel } from '../../locales/dates';
import { Label } from '../common/Label';
import { IdeaRow } from './IdeaRow';

interface Props extends Pick<
  FlashListProps<Filed>,
  | 'onEndReached'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
> {
  ref?: React.Ref<FlashListRef<Filed>>;
  entries: readonly Filed[];
  terms?: string[];
  variant: 'recent' | 'shelf' | 'results';
}

const FOLLOW_NEW_ROWS = { disabled: true };
const idOf = ({ id }: Filed): string => id;

export const IdeaList: React.FC<Props> = ({
  entries,
  terms,
  variant,
  ...rest
}) => {
  // The day headings follow the language and the date.
  useTranslation();
  useToday();
  const startsDay = (index: number): boolean =>
    variant !== 'results' &&
    (index === 0 ||
      !isSameDay(entries[index].createdAt, entries[index - 1].createdAt));
  return (
    <FlashList
      {...rest}
      data={entries}
      keyExtractor={idOf}
      maintainVisibleContentPosition={FOLLOW_NEW_ROWS}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          {startsDay(index) && (
            <Label
              variant="control"
              role="heading"
              colour={hue.softInk}
              style={styles.day}
            >
              {dayLabel(item.createdAt)}
            </Label>
          )}
          <IdeaRow id={item.id} terms={terms} dated={variant !== 'recent'} />
        </View>
      )}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: gap.l },
  item: { paddingHorizontal: gap.m, paddingTop: gap.s },
  day: { paddingHorizontal: gap.xs, paddingVertical: gap.s },
});
