import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { adaptBrowserInput } from './adaptBrowserInput';
import { createDevServices } from './createDevServices';
import DevRoot from './panel/DevRoot';

if (Platform.OS === 'web') {
  adaptBrowserInput();
}

const services = createDevServices();

// End-to-end tests and the browser console drive the stand-ins through this object.
globalThis.tonetileDev = { services };

registerRootComponent(() => <DevRoot services={services} />);
