import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { palette, radii, space } from '../../constants/tokens';
import { useEditor } from '../../contexts/stores';
import { getSection } from '../../music/sections';
import SectionThumbnail from '../SectionThumbnail';

const THUMBNAIL_SIZE = 90;

/** The edited section in the colors of `jamKey`, or nothing while it has no notes. */
export default function SectionPreview({ jamKey }) {
  const section = useEditor(useShallow(({ jam, sectionId }) => jam && getSection(jam, sectionId)));
  if (!section?.notes.length) {
    return null;
  }
  return (
    <View testID="section-preview" style={styles.frame}>
      <SectionThumbnail
        jam={jamKey}
        section={section}
        width={THUMBNAIL_SIZE}
        height={THUMBNAIL_SIZE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radii.control,
    backgroundColor: palette.background,
  },
});
