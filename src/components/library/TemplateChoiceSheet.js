import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { palette } from '../../constants/tokens';
import MenuSheet from '../MenuSheet';

/** Asks how to open the template, so that trying something out does not change it. */
export default function TemplateChoiceSheet({ name, onNewJam, onEdit, onClose }) {
  const actions = [
    {
      label: 'New jam from this',
      description: 'The template stays as it is',
      icon: Plus,
      onPress: onNewJam,
    },
    {
      label: 'Edit template',
      description: 'Change what new jams start from',
      icon: Pencil,
      iconColor: palette.gold,
      onPress: onEdit,
    },
  ];
  return (
    <MenuSheet
      title={name}
      subtitle="Your template"
      icon={Star}
      iconColor={palette.gold}
      actions={actions}
      onClose={onClose}
    />
  );
}
