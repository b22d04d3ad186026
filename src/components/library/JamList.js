import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../constants/tokens';
import { useEditor, usePreferences } from '../../contexts/stores';
import JamCard from './JamCard';
import { CARD_GAP, useCardLayout } from './useCardLayout';
import { useCurrentTime } from './useCurrentTime';

const INITIAL_ROW_COUNT = 4;
/** In screen heights. Each mounted card reads its jam's file. */
const WINDOW_SIZE = 5;

/** The virtualized grid of jam cards under `header`. Shows `placeholder` when it has none. */
export default function JamList({ ref, summaries, header, placeholder, onPress, onShowActions }) {
  const insets = useSafeAreaInsets();
  const { columnCount, cardWidth } = useCardLayout();
  const nowMs = useCurrentTime();
  const openJamId = useEditor((state) => state.jam?.id);
  const templateJamId = usePreferences((state) => state.templateJamId);

  const renderCard = ({ item: summary }) => (
    <JamCard
      summary={summary}
      width={cardWidth}
      nowMs={nowMs}
      isOpen={summary.id === openJamId}
      isTemplate={summary.id === templateJamId}
      onPress={onPress}
      onShowActions={onShowActions}
    />
  );

  return (
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={columnCount}
      ref={ref}
      data={summaries}
      renderItem={renderCard}
      numColumns={columnCount}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.md }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: CARD_GAP, paddingTop: space.xs, paddingHorizontal: space.screen },
  row: { gap: CARD_GAP },
});
