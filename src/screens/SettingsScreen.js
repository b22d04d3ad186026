import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import Contrast from 'lucide-react-native/icons/contrast';
import Info from 'lucide-react-native/icons/info';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pointer from 'lucide-react-native/icons/pointer';
import PageScreen from '../components/PageScreen';
import Columns from '../components/settings/Columns';
import GridLengthCard from '../components/settings/GridLengthCard';
import HapticsCard from '../components/settings/HapticsCard';
import KeyCard from '../components/settings/KeyCard';
import LinkRow from '../components/settings/LinkRow';
import OutputDelayCard from '../components/settings/OutputDelayCard';
import PreferenceSwitch from '../components/PreferenceSwitch';
import SettingsGroup from '../components/settings/SettingsGroup';
import { palette, trackColors } from '../constants/tokens';
import { useEditor } from '../contexts/stores';

const MAX_PAGE_WIDTH = 960;

/** The open jam's key and length, the app's preferences, and the way to the help pages. */
export default function SettingsScreen({ navigation }) {
  const jamName = useEditor((state) => state.jam?.name);
  return (
    <PageScreen
      title="Settings"
      subtitle="Every note stays in the key you pick"
      maxWidth={MAX_PAGE_WIDTH}
    >
      <Columns>
        <SettingsGroup title="This jam" detail={jamName}>
          <KeyCard />
          <GridLengthCard />
        </SettingsGroup>
        <SettingsGroup title="Every jam" detail="On this device">
          <HapticsCard />
          <PreferenceSwitch
            name="contrastBoost"
            icon={Contrast}
            iconColor={palette.gold}
            title="Colour-contrast boost"
            description="Brighter notes with shapes"
          />
          <PreferenceSwitch
            name="tooltips"
            icon={MessageSquare}
            iconColor={trackColors.melody}
            title="Tooltips"
            description="Show full drum names"
          />
          <PreferenceSwitch
            name="scrollWhilePlaying"
            icon={ChevronsLeft}
            iconColor={trackColors.bass}
            title="Scroll while playing"
            description="Off keeps the grid still"
          />
          <OutputDelayCard />
        </SettingsGroup>
      </Columns>
      <SettingsGroup title="Help">
        <Columns stackGap={10}>
          <LinkRow
            icon={Pointer}
            title="Gesture guide"
            description="Every tap, drag and hold"
            onPress={() => navigation.navigate('GestureGuide')}
          />
          <LinkRow
            icon={Info}
            iconColor={palette.primaryLight}
            title="About Tonetile"
            description="Version, privacy and licences"
            onPress={() => navigation.navigate('About')}
          />
        </Columns>
      </SettingsGroup>
    </PageScreen>
  );
}
