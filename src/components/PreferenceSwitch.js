import { usePreferences } from '../contexts/stores';
import SwitchRow from './SwitchRow';

/** A SwitchRow for the boolean preference `name`. */
export default function PreferenceSwitch({ name, ...rowProps }) {
  const value = usePreferences((state) => state[name]);
  const setPreferences = usePreferences((state) => state.setPreferences);
  return (
    <SwitchRow
      value={value}
      onValueChange={(newValue) => setPreferences({ [name]: newValue })}
      {...rowProps}
    />
  );
}
