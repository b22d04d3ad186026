import Brush from 'lucide-react-native/icons/brush';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii } from '../../constants/tokens';
import { useJamLibrary } from '../../contexts/stores';
import { isSectionFilled } from '../../music/sections';
import AppText from '../AppText';
import IconBadge from '../IconBadge';
import SectionThumbnail from '../SectionThumbnail';

const PICTURE_PADDING = 9;

/** Reads the jam's file when its card comes into view. Returns undefined until then. */
function useJamPreview(summary) {
  const loadPreview = useJamLibrary((state) => state.loadPreview);
  const [preview, setPreview] = useState();

  useEffect(() => {
    if (!summary.problem) {
      loadPreview(summary.id).then(setPreview);
    }
  }, [loadPreview, summary]);

  return summary.problem ? undefined : preview;
}

/** The top of a jam's card: its first filled section, or a sign that it is blank or unreadable. */
export default function JamPicture({ summary, width, height }) {
  const preview = useJamPreview(summary);
  const section = preview?.sections.find(isSectionFilled);
  return (
    <View style={[styles.picture, { height }]}>
      {summary.problem && <IconBadge icon={FileExclamationPoint} color={palette.error} size={52} />}
      {section && (
        <SectionThumbnail
          jam={preview}
          section={section}
          width={width - 2 * PICTURE_PADDING}
          height={height - 2 * PICTURE_PADDING}
        />
      )}
      {preview && !section && (
        <>
          <Brush size={22} color={palette.textSecondary} />
          <AppText variant="caption" color={palette.textSecondary}>
            No notes yet
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderTopLeftRadius: radii.card - 1,
    borderTopRightRadius: radii.card - 1,
    backgroundColor: palette.background,
  },
});
