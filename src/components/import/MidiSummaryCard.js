import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import Scissors from 'lucide-react-native/icons/scissors';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '../../constants/tokens';
import { formatCount } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import IconBadge from '../IconBadge';
import { describeMidiImport } from './describeMidiImport';

function SentenceGroup({ icon, color, title, sentences }) {
  return (
    <View style={styles.group}>
      <IconBadge icon={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="label" role="heading">
          {title}
        </AppText>
        {sentences.map((sentence) => (
          <AppText key={sentence} color={palette.textSecondary} style={styles.sentence}>
            {sentence}
          </AppText>
        ))}
      </View>
    </View>
  );
}

/** Says what a MIDI import changed and what it left out. */
export default function MidiSummaryCard({ jam, importSummary }) {
  const { changed, leftOut } = describeMidiImport(jam, importSummary);
  const noteCountText = formatCount(importSummary.noteCount, 'note');
  return (
    <Card style={styles.card}>
      {leftOut.length === 0 && (
        <SentenceGroup
          icon={Check}
          color={palette.live}
          title="Every note is here"
          sentences={[`${noteCountText}, none ${changed.length === 0 ? 'moved' : 'left out'}.`]}
        />
      )}
      {changed.length > 0 && (
        <SentenceGroup
          icon={ArrowUpDown}
          color={palette.primaryLight}
          title="Changed to fit"
          sentences={changed}
        />
      )}
      {leftOut.length > 0 && (
        <SentenceGroup icon={Scissors} color={palette.gold} title="Left out" sentences={leftOut} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: 14 },
  group: { flexDirection: 'row', gap: 14 },
  text: { flex: 1, gap: space.sm },
  sentence: { fontSize: 13.5, lineHeight: 17 },
});
