import { createStore } from 'zustand/vanilla';
import { createFakeHostTransport } from '../hostTransport.fake';
import { createFakeMidiClock } from '../midiClock.fake';
import { createFakeLaunchpad, createFakeLinnStrument } from '../midiControllers.fake';

const SYNTH_PORT = { id: 'studio-synth', name: 'Studio Synth' };
const NEARBY_DEVICES = [
  { id: 'pocket-keys', name: 'Pocket Keys' },
  { id: 'wireless-drums', name: 'Wireless Drums' },
];

const INITIAL_SETTINGS = {
  billingOutcome: 'success',
  isStoreReachable: true,
  bluetoothState: 'ready',
  isConnectionFailing: false,
  isClockEnabled: false,
  clockBpm: 120,
  hostBpm: 120,
};

/** Holds the stand-ins that the panel drives, and their `settings`, which outlive the panel. */
export function createPanelStore({ billing, clock, midiPort }, { hasHost }) {
  const hostTransport = createFakeHostTransport();
  const midiClock = createFakeMidiClock({
    midiPort,
    clock,
    portId: SYNTH_PORT.id,
    bpm: INITIAL_SETTINGS.clockBpm,
  });
  const synth = {
    name: SYNTH_PORT.name,
    portId: SYNTH_PORT.id,
    plug: () => midiPort.plugDevice(SYNTH_PORT),
    unplug: () => midiPort.unplugDevice(SYNTH_PORT.id),
  };
  midiPort.setBluetooth({ nearbyDevices: NEARBY_DEVICES });

  const applySetting = {
    billingOutcome: billing.setOutcome,
    isStoreReachable: billing.setStoreReachable,
    bluetoothState: (state) => midiPort.setBluetooth({ state }),
    isConnectionFailing: (isConnectionFailing) => midiPort.setBluetooth({ isConnectionFailing }),
    isClockEnabled: midiClock.setEnabled,
    clockBpm: midiClock.setBpm,
    hostBpm: hostTransport.setBpm,
    hasHost: hostTransport.stop,
  };

  const store = createStore((set, get) => ({
    billing,
    hostTransport,
    midiClock,
    midiPort,
    synth,
    launchpad: createFakeLaunchpad(midiPort),
    linnStrument: createFakeLinnStrument(midiPort),
    connectedPorts: [],
    settings: { ...INITIAL_SETTINGS, hasHost },

    changeSetting(name, value) {
      applySetting[name](value);
      set({ settings: { ...get().settings, [name]: value } });
    },
  }));

  midiPort.subscribeToPorts((ports) =>
    store.setState({ connectedPorts: ports.filter(({ status }) => status !== 'disconnected') })
  );
  return store;
}
