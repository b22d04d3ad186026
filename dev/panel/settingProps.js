/** Returns the props that bind a SwitchRow to the panel's setting `name`. */
export function getSwitchProps({ settings, changeSetting }, name) {
  return { value: settings[name], onValueChange: (value) => changeSetting(name, value) };
}

/** Returns the props that bind a SegmentedControl or a Stepper to the panel's setting `name`. */
export function getPickerProps({ settings, changeSetting }, name) {
  return { value: settings[name], onChange: (value) => changeSetting(name, value) };
}
