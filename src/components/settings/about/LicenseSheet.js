import { StyleSheet, View } from 'react-native';
import { LICENSE_NAMES } from '../../../constants/licenses';
import licenseTexts from '../../../constants/licenseTexts.json';
import { palette, space } from '../../../constants/tokens';
import AppText from '../../AppText';
import BottomSheet from '../../BottomSheet';
import GroupHeading from '../../GroupHeading';

/** The copyright notices and the full license texts of one of CREDITS. */
export default function LicenseSheet({ credit, onClose }) {
  return (
    <BottomSheet title={credit.name} onClose={onClose}>
      <AppText>{credit.notices.join('\n')}</AppText>
      {credit.licenseIds.map((licenseId) => (
        <View key={licenseId} style={styles.license}>
          <GroupHeading>{LICENSE_NAMES[licenseId]}</GroupHeading>
          {licenseTexts[licenseId].map((paragraph) => (
            <AppText
              key={paragraph}
              variant="caption"
              color={palette.textSecondary}
              style={styles.paragraph}
            >
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  license: { gap: space.sm },
  paragraph: { lineHeight: 18 },
});
