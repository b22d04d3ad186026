import Brush from 'lucide-react-native/icons/brush';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet } from 'react-native';
import { palette } from '../../constants/tokens';
import { useJamLibrary } from '../../contexts/stores';
import { usePageLayout } from '../../hooks/usePageLayout';
import PillButton from '../PillButton';
import StatusMessage from '../StatusMessage';

/** What the Library shows in place of cards: loading, no results, an error, or no jams. */
export default function LibraryPlaceholder({ query, onClearQuery, onNewJam }) {
  const status = useJamLibrary((state) => state.status);
  const loadSummaries = useJamLibrary((state) => state.loadSummaries);
  const { isRotatedPhone } = usePageLayout();
  const hasRoomForIcon = !isRotatedPhone;

  if (status === 'loading') {
    return <StatusMessage isLoading title="Finding your jams" />;
  }
  if (query.trim() !== '') {
    return (
      <StatusMessage
        icon={hasRoomForIcon && SearchX}
        title="No jams with that name"
        message="Check the spelling, or try a shorter word."
        style={styles.aboveKeyboard}
      >
        <PillButton label="Show all jams" variant="secondary" onPress={onClearQuery} />
      </StatusMessage>
    );
  }
  if (status === 'failed') {
    return (
      <StatusMessage
        icon={hasRoomForIcon && CircleAlert}
        color={palette.error}
        title="Your jams couldn't be listed"
        message="Nothing was changed or deleted."
      >
        <PillButton label="Try again" onPress={loadSummaries} />
      </StatusMessage>
    );
  }
  return (
    <StatusMessage
      icon={hasRoomForIcon && Brush}
      title="No jams yet – start painting"
      message="Begin with a blank grid or an example."
    >
      <PillButton label="New" icon={Plus} onPress={onNewJam} />
    </StatusMessage>
  );
}

const styles = StyleSheet.create({
  aboveKeyboard: { justifyContent: 'flex-start' },
});
