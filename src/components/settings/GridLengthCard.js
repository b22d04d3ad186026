import RulerDimensionLine from 'lucide-react-native/icons/ruler-dimension-line';
import { trackColors } from '../../constants/tokens';
import { useEditor, usePreferences } from '../../contexts/stores';
import { setGridLength } from '../../music/sections';
import SegmentedControl from '../SegmentedControl';
import { GRID_LENGTH_OPTIONS } from './options';
import SettingCard from './SettingCard';

/** Sets the length of the open jam's empty sections, and the length that new jams start with. */
export default function GridLengthCard() {
  const jamGridLength = useEditor((state) => state.jam?.gridLength);
  const applyEdit = useEditor((state) => state.applyEdit);
  const defaultGridLength = usePreferences((state) => state.defaultGridLength);
  const setPreferences = usePreferences((state) => state.setPreferences);

  function changeGridLength(gridLength) {
    setPreferences({ defaultGridLength: gridLength });
    if (jamGridLength) {
      applyEdit((jam) => setGridLength(jam, gridLength));
    }
  }

  return (
    <SettingCard
      icon={RulerDimensionLine}
      iconColor={trackColors.bass}
      title="Default grid length"
      description="Steps in this jam's empty sections. New jams start with your last choice."
    >
      <SegmentedControl
        label="Default grid length"
        options={GRID_LENGTH_OPTIONS}
        value={jamGridLength ?? defaultGridLength}
        onChange={changeGridLength}
      />
    </SettingCard>
  );
}
