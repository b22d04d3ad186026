import CardColumns from '../components/examples/CardColumns';
import ExampleCard from '../components/examples/ExampleCard';
import GroupHeading from '../components/GroupHeading';
import PageScreen from '../components/PageScreen';
import { useDeviceLayout } from '../hooks/useDeviceLayout';
import { EXAMPLES } from '../music/examples';
import { clampNumber } from '../utils/math';

const MAX_PAGE_WIDTH = 1080;

/** Window width per column, at the default text size. */
const SONG_COLUMN_WIDTH = 180;
const LESSON_COLUMN_WIDTH = 380;
const MAX_SONG_COLUMN_COUNT = 4;
const MAX_LESSON_COLUMN_COUNT = 2;

const SONGS = EXAMPLES.filter(({ kind }) => kind === 'song');
const LESSONS = EXAMPLES.filter(({ kind }) => kind === 'lesson');

/** The bundled songs and lessons. Each one opens in the Import preview. */
export default function ExamplesScreen({ navigation }) {
  const { width, fontScale } = useDeviceLayout();
  const countColumns = (columnWidth, maxCount) =>
    clampNumber(Math.floor(width / (columnWidth * fontScale)), 1, maxCount);

  const renderCard = (example) => (
    <ExampleCard
      example={example}
      onPress={() =>
        navigation.navigate('Import', { source: { type: 'example', exampleId: example.id } })
      }
    />
  );

  return (
    <PageScreen
      title="Examples"
      subtitle={`${SONGS.length} songs and ${LESSONS.length} lessons to try`}
      maxWidth={MAX_PAGE_WIDTH}
    >
      <GroupHeading>Songs</GroupHeading>
      <CardColumns
        items={SONGS}
        columnCount={countColumns(SONG_COLUMN_WIDTH, MAX_SONG_COLUMN_COUNT)}
        renderCard={renderCard}
      />
      <GroupHeading>Lessons</GroupHeading>
      <CardColumns
        items={LESSONS}
        columnCount={countColumns(LESSON_COLUMN_WIDTH, MAX_LESSON_COLUMN_COUNT)}
        renderCard={renderCard}
      />
    </PageScreen>
  );
}
