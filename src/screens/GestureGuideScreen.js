import PageScreen from '../components/PageScreen';
import { LANE_GESTURES, SONG_GESTURES } from '../components/settings/guide/controlGestures';
import GestureGroup from '../components/settings/guide/GestureGroup';
import { PAINTING_GESTURES } from '../components/settings/guide/paintingGestures';
import { VIEW_GESTURES } from '../components/settings/guide/viewGestures';

const MAX_PAGE_WIDTH = 960;

/** Every gesture of the Grid, each with a small drawing. */
export default function GestureGuideScreen() {
  return (
    <PageScreen
      title="Gesture guide"
      subtitle="Try anything: you can always undo"
      maxWidth={MAX_PAGE_WIDTH}
    >
      <GestureGroup title="Painting" gestures={PAINTING_GESTURES} />
      <GestureGroup title="Getting around" gestures={VIEW_GESTURES} />
      <GestureGroup title="Lanes and effects" gestures={LANE_GESTURES} />
      <GestureGroup title="Songs" gestures={SONG_GESTURES} />
    </PageScreen>
  );
}
