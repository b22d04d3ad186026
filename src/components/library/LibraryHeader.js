import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import { useJamLibrary } from '../../contexts/stores';
import { useDeviceLayout } from '../../hooks/useDeviceLayout';
import { formatCount } from '../../utils/text';
import PageHeader from '../PageHeader';
import JamSources from './JamSources';
import TextField from './TextField';

const MIN_SEARCHABLE_JAM_COUNT = 9;

function getSubtitle(jamCount, isSaveFailing) {
  if (jamCount === 0) {
    return 'Everything you paint is saved here';
  }
  const countText = formatCount(jamCount, 'jam');
  if (isSaveFailing) {
    return `${countText}. Free up storage to save your changes`;
  }
  return `${countText}, ${jamCount === 1 ? 'saved' : 'all saved'} on this device`;
}

/** The Library's title, its sources of jams and, once the list is long, its search field. */
export default function LibraryHeader({ jamCount, query, onQueryChange }) {
  const { isTablet, isLandscape } = useDeviceLayout();
  const isSaveFailing = useJamLibrary((state) => state.isSaveFailing);
  const isWide = isTablet || isLandscape;
  const hasSearch = jamCount >= MIN_SEARCHABLE_JAM_COUNT || query !== '';
  return (
    <View style={styles.header}>
      <PageHeader title="Your jams" subtitle={getSubtitle(jamCount, isSaveFailing)} />
      <View style={[styles.tools, isWide && styles.wideTools]}>
        <View style={isWide && styles.wideSources}>
          <JamSources />
        </View>
        {hasSearch && (
          <TextField
            label="Search"
            placeholder="Search jams"
            icon={Search}
            value={query}
            onChangeText={onQueryChange}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            style={isWide && styles.wideSearch}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
  tools: { gap: 12 },
  wideTools: { flexDirection: 'row', alignItems: 'flex-start' },
  wideSources: { width: 400, flexShrink: 1 },
  wideSearch: { flex: 1, minWidth: 180 },
});
