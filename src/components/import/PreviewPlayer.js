import Brush from 'lucide-react-native/icons/brush';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { StyleSheet, View } from 'react-native';
import { palette, radii, space } from '../../constants/tokens';
import { isSectionFilled } from '../../music/sections';
import { createGlow } from '../../utils/color';
import AppText from '../AppText';
import Card from '../Card';
import PressableScale from '../PressableScale';
import PreviewPicture from './PreviewPicture';
import PreviewPlayhead from './PreviewPlayhead';
import SectionStrip from './SectionStrip';
import { getSongOutline } from './songOutline';
import { useAudition } from './useAudition';

/** The picture of a jam that is not open, with a play button and a playhead. */
export default function PreviewPlayer({ jam, pictureHeight }) {
  const { isAuditioning, songStep, page, toggleAudition } = useAudition(jam);
  const { segments } = getSongOutline(jam);
  const hasNotes = jam.sections.some(isSectionFilled);
  const sectionNumber = segments.findIndex(({ sectionId }) => sectionId === page.sectionId) + 1;
  const Icon = isAuditioning ? Square : Play;

  return (
    <Card style={styles.card}>
      <PreviewPicture
        jam={jam}
        section={page.section}
        height={pictureHeight}
        hasLaneBands={hasNotes}
      >
        {isAuditioning && <PreviewPlayhead page={page} songStep={songStep} />}
        {!hasNotes && (
          <View style={styles.emptyNotice}>
            <Brush size={28} color={palette.textSecondary} />
            <AppText color={palette.textSecondary}>No notes yet</AppText>
          </View>
        )}
      </PreviewPicture>
      {hasNotes && (
        <View style={styles.transport}>
          <PressableScale
            label={isAuditioning ? 'Stop preview' : 'Play preview'}
            onPress={toggleAudition}
            style={styles.playButton}
          >
            <Icon size={20} color={palette.textOnBright} fill={palette.textOnBright} />
          </PressableScale>
          <View style={styles.position}>
            <View style={styles.captions}>
              <AppText variant="label">{isAuditioning ? 'Playing' : 'Preview'}</AppText>
              <AppText variant="caption" color={palette.textSecondary}>
                {`Section ${sectionNumber} of ${segments.length}`}
              </AppText>
            </View>
            <SectionStrip
              segments={segments}
              sectionId={page.sectionId}
              color={isAuditioning ? palette.live : palette.textSecondary}
            />
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  emptyNotice: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  transport: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 14 },
  playButton: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.live,
    boxShadow: createGlow(palette.live, 14),
  },
  position: { flex: 1, gap: space.sm },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
