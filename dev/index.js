import { registerRootComponent } from 'expo';
import { createDevServices } from './createDevServices';
import DevRoot from './panel/DevRoot';

const services = createDevServices();

// End-to-end tests and the browser console drive the stand-ins through this object.
globalThis.tonetileDev = { services };

registerRootComponent(() => <DevRoot services={services} />);
