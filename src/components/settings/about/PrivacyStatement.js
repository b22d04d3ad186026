import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { palette, trackColors } from '../../../constants/tokens';
import OptionRow from '../../OptionRow';
import SettingsGroup from '../SettingsGroup';

/** What the app does with the user's data. It must change whenever that does. */
export default function PrivacyStatement() {
  return (
    <SettingsGroup title="Privacy">
      <OptionRow
        icon={ShieldCheck}
        title="We collect nothing"
        description="No account, no ads, no tracking and no server. Your jams and settings are saved on this device, and in its backups if you make them."
      />
      <OptionRow
        icon={Send}
        iconColor={trackColors.melody}
        title="You choose what to share"
        description="A link or file holds the whole jam and its name, and nothing else about you. Anyone who has it can open it."
      />
      <OptionRow
        icon={ShoppingBag}
        iconColor={palette.gold}
        title="The store handles Pro"
        description="Tonetile goes online only to ask your app store about Pro. It never sees your payment details."
      />
      <OptionRow
        icon={Bluetooth}
        iconColor={trackColors.bass}
        title="Bluetooth is for MIDI"
        description="You are asked the first time you scan for instruments. Tonetile never records sound or looks up where you are."
      />
    </SettingsGroup>
  );
}
