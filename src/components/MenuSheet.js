import BottomSheet from './BottomSheet';
import OptionRow from './OptionRow';

/**
 * A sheet of actions, each { label, description, icon, iconColor, accessory, disabled, onPress }.
 * Choosing one closes the sheet first, so the action may open another.
 */
export default function MenuSheet({ actions, onClose, ...sheetProps }) {
  return (
    <BottomSheet onClose={onClose} {...sheetProps}>
      {actions.map(({ label, onPress, ...rowProps }) => (
        <OptionRow
          key={label}
          title={label}
          onPress={() => {
            onClose();
            onPress();
          }}
          {...rowProps}
        />
      ))}
    </BottomSheet>
  );
}
