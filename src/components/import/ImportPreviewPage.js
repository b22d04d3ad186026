import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTENT_WIDTH, palette, space } from '../../constants/tokens';
import { useJamLibrary } from '../../contexts/stores';
import { usePageLayout } from '../../hooks/usePageLayout';
import { showToast } from '../../services/showToast';
import { clampNumber } from '../../utils/math';
import AppText from '../AppText';
import PageHeader from '../PageHeader';
import PageScreen from '../PageScreen';
import PillButton from '../PillButton';
import { ORIGIN_SUBTITLES } from './importText';
import JamFacts from './JamFacts';
import LessonTip from './LessonTip';
import MidiSummaryCard from './MidiSummaryCard';
import PreviewPlayer from './PreviewPlayer';

const TWO_COLUMN_MAX_WIDTH = 1080;
const MIN_PICTURE_HEIGHT = 120;
const MAX_PICTURE_HEIGHT = 380;
const PICTURE_HEIGHT_FRACTIONS = { phone: 0.245, tablet: 0.32, landscape: 0.44 };

function getPictureHeight({ height, isLandscape, isTablet }) {
  const uprightFraction = PICTURE_HEIGHT_FRACTIONS[isTablet ? 'tablet' : 'phone'];
  const fraction = isLandscape ? PICTURE_HEIGHT_FRACTIONS.landscape : uprightFraction;
  return Math.round(clampNumber(height * fraction, MIN_PICTURE_HEIGHT, MAX_PICTURE_HEIGHT));
}

/** Shows a jam that is not stored yet. Load adds it as a new jam and opens it on the Grid. */
export default function ImportPreviewPage({ preview }) {
  const { origin, content, description, importSummary } = preview;
  const navigation = useNavigation();
  const importJam = useJamLibrary((state) => state.importJam);
  const layout = usePageLayout();
  const [isSaving, setIsSaving] = useState(false);
  const { isLandscape, isTablet, isRotatedPhone } = layout;

  async function handleLoad() {
    setIsSaving(true);
    await importJam(content);
    navigation.popTo('Grid');
    if (origin === 'lesson') {
      showToast({ type: 'info', title: 'Try this', message: description });
    }
  }

  // The buttons are in the top bar on a rotated phone, in the footer upright, inline on a tablet.
  const buttons = (
    <View style={styles.buttons}>
      <PillButton
        label="Cancel"
        variant="secondary"
        isCompact={isRotatedPhone}
        disabled={isSaving}
        onPress={() => navigation.goBack()}
        style={styles.cancelButton}
      />
      <PillButton
        label="Load"
        isCompact={isRotatedPhone}
        isBusy={isSaving}
        onPress={handleLoad}
        style={styles.loadButton}
      />
    </View>
  );
  const header = (
    <PageHeader
      title={content.name}
      subtitle={origin === 'song' ? description : ORIGIN_SUBTITLES[origin]}
    />
  );

  return (
    <PageScreen
      isModal
      maxWidth={isLandscape ? TWO_COLUMN_MAX_WIDTH : MAX_CONTENT_WIDTH}
      actions={isRotatedPhone ? buttons : null}
      footer={isTablet || isLandscape ? null : buttons}
    >
      <View style={[isLandscape ? styles.columns : styles.stack, isTablet && styles.centered]}>
        <View style={[styles.stack, isLandscape && styles.column]}>
          {!isLandscape && header}
          <PreviewPlayer jam={content} pictureHeight={getPictureHeight(layout)} />
        </View>
        <View style={[styles.stack, isLandscape && styles.column]}>
          {isLandscape && header}
          {origin === 'lesson' && <LessonTip description={description} />}
          <JamFacts jam={content} />
          {importSummary && <MidiSummaryCard jam={content} importSummary={importSummary} />}
          {isTablet && <View style={styles.inlineButtons}>{buttons}</View>}
          <AppText variant="caption" color={palette.textSecondary} style={styles.footnote}>
            Load adds it to your jams. Nothing is replaced.
          </AppText>
        </View>
      </View>
    </PageScreen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 12 },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  centered: { marginVertical: 'auto', paddingBottom: space.xl * 2 },
  column: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  inlineButtons: { marginTop: space.md },
  cancelButton: { flexGrow: 1 },
  loadButton: { flexGrow: 3, minWidth: 120 },
  footnote: { textAlign: 'center' },
});
