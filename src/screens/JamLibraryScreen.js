import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import JamList from '../components/library/JamList';
import LibraryHeader from '../components/library/LibraryHeader';
import LibraryPlaceholder from '../components/library/LibraryPlaceholder';
import LibrarySheet from '../components/library/LibrarySheet';
import { useJamOpening } from '../components/library/useJamOpening';
import NavigationBar from '../components/NavigationBar';
import PillButton from '../components/PillButton';
import ScreenFrame from '../components/ScreenFrame';
import { useJamLibrary, usePreferences } from '../contexts/stores';
import { searchSummaries } from '../services/library/jamSummaries';

const NO_SUMMARIES = [];

/** The user's jams by last edit, with search and the actions on each. */
export default function JamLibraryScreen() {
  const loadSummaries = useJamLibrary((state) => state.loadSummaries);
  const summaries = useJamLibrary((state) =>
    state.status === 'ready' ? state.summaries : NO_SUMMARIES
  );
  const isEmpty = useJamLibrary(
    (state) => state.status === 'ready' && state.summaries.length === 0
  );
  const templateJamId = usePreferences((state) => state.templateJamId);
  const { openJam, createNewJam } = useJamOpening();
  const [query, setQuery] = useState('');
  const [sheet, setSheet] = useState(null);
  const listRef = useRef(null);
  const foundSummaries = useMemo(() => searchSummaries(summaries, query), [summaries, query]);

  useEffect(() => {
    loadSummaries();
  }, [loadSummaries]);

  const showActions = useCallback((summary) => {
    Keyboard.dismiss();
    setSheet({ type: summary.problem ? 'unreadable' : 'menu', summary });
  }, []);

  const handleCardPress = useCallback(
    (summary) => {
      Keyboard.dismiss();
      if (summary.problem) {
        setSheet({ type: 'unreadable', summary });
      } else if (summary.id === templateJamId) {
        setSheet({ type: 'template', summary });
      } else {
        openJam(summary.id);
      }
    },
    [openJam, templateJamId]
  );

  const sheetElement = sheet && (
    <LibrarySheet
      sheet={sheet}
      onShowSheet={setSheet}
      onOpenJam={openJam}
      onNewJam={createNewJam}
      onDuplicated={() => listRef.current?.scrollToOffset({ offset: 0 })}
    />
  );

  return (
    <ScreenFrame sheet={sheetElement} hasBottomInset={false}>
      <NavigationBar>
        {!isEmpty && <PillButton label="New" icon={Plus} isCompact onPress={createNewJam} />}
      </NavigationBar>
      <JamList
        ref={listRef}
        summaries={foundSummaries}
        header={
          <LibraryHeader jamCount={summaries.length} query={query} onQueryChange={setQuery} />
        }
        placeholder={
          <LibraryPlaceholder
            query={summaries.length > 0 ? query : ''}
            onClearQuery={() => setQuery('')}
            onNewJam={createNewJam}
          />
        }
        onPress={handleCardPress}
        onShowActions={showActions}
      />
    </ScreenFrame>
  );
}
