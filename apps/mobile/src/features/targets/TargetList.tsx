import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { QueryFallback, type QueryStatus } from '../../components/QueryFallback';
import { ChipButton } from '../../components/ui/ChipButton';
import { MessageView, type MessageViewProps } from '../../components/ui/MessageView';
import { RowFrame } from '../../components/ui/RowFrame';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { Typography } from '../../components/ui/Typography';
import { useTabBarHeight } from '../home/useTabBarHeight';
import { flattenSections, type ListEntry, type ListSection } from './listEntries';

interface TargetListProps<Value> {
  title: string;
  headerAction?: { label: string; icon?: 'add'; onPress: () => void };
  query: QueryStatus & { data: unknown };
  sections: ListSection<Value>[];
  emptyMessage: MessageViewProps;
  /** Cards above the rows. */
  header?: ReactNode;
  getKey: (value: Value) => string;
  renderRow: (value: Value) => ReactElement;
}

/** A tab's list in the sheet, with its loading, empty and failed states. */
export function TargetList<Value>({
  title,
  headerAction,
  query,
  sections,
  emptyMessage,
  header,
  getKey,
  renderRow,
}: TargetListProps<Value>): ReactElement {
  const SheetScrollView = useBottomSheetScrollableCreator();
  const tabBarHeight = useTabBarHeight();

  function renderEntry({ item: entry }: { item: ListEntry<Value> }): ReactElement {
    return entry.type === 'title' ? (
      <View className="pb-2 pt-4">
        <SectionLabel text={entry.title} />
      </View>
    ) : (
      <RowFrame isFirst={entry.isFirst} isLast={entry.isLast}>
        {renderRow(entry.value)}
      </RowFrame>
    );
  }

  return (
    <View className="flex-1">
      <View className="-mt-1.5 min-h-[52px] flex-row items-center justify-between gap-3 pb-1 pl-5 pr-4">
        <Typography role="heading" variant="title" numberOfLines={1} className="shrink">
          {title}
        </Typography>
        {headerAction && <ChipButton {...headerAction} />}
      </View>
      <FlashList
        data={flattenSections(sections, getKey)}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderEntry}
        renderScrollComponent={SheetScrollView}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: tabBarHeight + 16 }}
        ListHeaderComponent={<>{header}</>}
        ListEmptyComponent={
          <View className="pt-2">
            {query.data ? <MessageView {...emptyMessage} /> : <QueryFallback queries={[query]} />}
          </View>
        }
      />
    </View>
  );
}
