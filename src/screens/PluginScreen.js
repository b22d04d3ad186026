import GridScreen from './GridScreen';

/** The Grid inside a host app: no library or export, with tempo and transport from the host. */
export default function PluginScreen() {
  return <GridScreen isPlugin />;
}
