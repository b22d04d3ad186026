import { StyleSheet, View } from 'react-native';
import { palette, radii, space } from '../../../constants/tokens';
import { useEditor } from '../../../contexts/stores';
import { useAndroidBackButton } from '../../../hooks/useAndroidBackButton';
import { getSection, getSectionLabel } from '../../../music/sections';
import AppText from '../../AppText';
import PressableScale from '../../PressableScale';
import { getMenuPosition } from './mapLayout';
import { isActionAvailable, SECTION_ACTIONS } from './useSectionActions';

const MENU_SIZE = { width: 228, height: 68 };

/** Copy, Paste and Clear, floating beside the tile that was held. */
export default function SectionMenu({ sectionId, layout, hasCopiedSection, onAction, onClose }) {
  const hasNotes = useEditor(({ jam }) => jam && getSection(jam, sectionId).notes.length > 0);
  useAndroidBackButton(onClose);

  return (
    <View
      role="menu"
      aria-label={`Section ${getSectionLabel(sectionId)}`}
      style={[styles.frame, getMenuPosition(layout, sectionId, MENU_SIZE)]}
    >
      <View style={styles.menu}>
        {SECTION_ACTIONS.map(({ name, label, icon: Icon }) => (
          <PressableScale
            key={name}
            role="menuitem"
            label={label}
            disabled={!isActionAvailable(name, { hasNotes, hasCopiedSection })}
            onPress={() => {
              onClose();
              onAction(name, sectionId);
            }}
            style={styles.item}
          >
            <Icon size={19} color={palette.textOnBright} />
            <AppText
              variant="label"
              maxFontSizeMultiplier={1.4}
              color={palette.textOnBright}
              style={styles.label}
            >
              {label}
            </AppText>
          </PressableScale>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', ...MENU_SIZE, padding: space.xs },
  menu: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: palette.text,
    boxShadow: `0 6px 24px ${palette.scrim}`,
  },
  item: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
  label: { fontSize: 12.5 },
});
