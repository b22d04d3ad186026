import {
  RENDER_QUANTUM_FRAME_COUNT,
  SAMPLE_RATE,
} from '../../../../src/services/audio/audioFormat';
import { createDelay, createNode, createSource } from './nativeModelNodes';

const QUEUE_CAPACITY = 1023;
const QUANTUM_SECONDS = RENDER_QUANTUM_FRAME_COUNT / SAMPLE_RATE;

/**
 * A device renders several quanta at once. Its queues drain, and its clock moves, only that often.
 */
const CALLBACK_INTERVAL_MS = 16;

const getTargetNodes = (node) => [...node.outputs].map((target) => target.owner ?? target);
const isExplicit = (node) => node.options.channelCountMode === 'explicit';

function findReachableNodes(firstNodes) {
  const nodes = new Set(firstNodes);
  nodes.forEach((node) => getTargetNodes(node).forEach((target) => nodes.add(target)));
  return nodes;
}

/** Returns the nodes that the destination pulls, which are the only ones that cost CPU. */
export function getProcessedNodes({ nodes, destination }) {
  return nodes.filter((node) => findReachableNodes([node]).has(destination));
}

export function checkTopology(context) {
  const keptAliveNodes = findReachableNodes(
    context.nodes.filter(({ type }) => type === 'keepAlive')
  );
  for (const node of getProcessedNodes(context)) {
    const isFanOutSafe =
      (node.type === 'keepAlive' || isExplicit(node)) && getTargetNodes(node).every(isExplicit);
    context.checkRule(node.outputs.size < 2 || isFanOutSafe, 'A fan-out joins explicit nodes');
    context.checkRule(!findReachableNodes(getTargetNodes(node)).has(node), 'There is no cycle');
    context.checkRule(node.type !== 'delay' || keptAliveNodes.has(node), 'A delay is kept alive');
  }
}

function createSilentBuffer(channelCount, length) {
  const samples = new Float32Array(length);
  return { length, duration: length / SAMPLE_RATE, getChannelData: () => samples };
}

function createContext(brokenRules) {
  const context = {
    nodes: [],
    sources: [],
    state: 'suspended',
    currentTime: 0,
    graphEventCount: 0,
    commandCount: 0,
    checkRule: (isObeyed, rule) => isObeyed || brokenRules.add(rule),
    addGraphEvent() {
      context.graphEventCount += 1;
      context.checkRule(context.graphEventCount <= QUEUE_CAPACITY, 'The graph queue has room');
    },
    addCommands(count) {
      // A context that is not running executes commands at once.
      context.commandCount += context.state === 'running' ? count : 0;
      context.checkRule(context.commandCount <= QUEUE_CAPACITY, 'The command queue has room');
    },
    createBuffer: createSilentBuffer,
    createWaveShaper: () => createNode(context, 'shaper'),
  };
  context.destination = createNode(context, 'destination', { channelCountMode: 'explicit' });
  return context;
}

function createLiveContext(brokenRules) {
  const context = createContext(brokenRules);
  const quantumCount = Math.round(CALLBACK_INTERVAL_MS / 1000 / QUANTUM_SECONDS);
  let callbackTimer = null;
  function renderCallback() {
    Object.assign(context, { graphEventCount: 0, commandCount: 0 });
    context.currentTime += quantumCount * QUANTUM_SECONDS;
  }
  return Object.assign(context, {
    async resume() {
      context.state = 'running';
      callbackTimer ??= setInterval(renderCallback, CALLBACK_INTERVAL_MS);
    },
    async suspend() {
      context.state = 'suspended';
      clearInterval(callbackTimer);
      callbackTimer = null;
    },
  });
}

/**
 * A silent Web Audio API with the limits of react-native-audio-api's native engine, as listed in
 * docs/audio.md. It offers only the nodes and members that are known to work there, and collects
 * every rule that its caller breaks in `brokenRules`. The live context runs on the global timers.
 */
export function createNativeModel() {
  const model = { brokenRules: new Set(), liveContext: null, renderCount: 0, maxRenderCount: 0 };

  function createOfflineContext(channelCount, length) {
    const context = createContext(model.brokenRules);
    context.startRendering = async () => {
      checkTopology(context);
      model.renderCount += 1;
      model.maxRenderCount = Math.max(model.maxRenderCount, model.renderCount);
      await new Promise((resolve) => setTimeout(resolve, 20));
      model.renderCount -= 1;
      return createSilentBuffer(channelCount, length);
    };
    return context;
  }

  const factories = {
    AudioContext: () => (model.liveContext = createLiveContext(model.brokenRules)),
    OfflineAudioContext: createOfflineContext,
    AudioBufferSourceNode: createSource,
    DelayNode: createDelay,
    GainNode: (context, options) => createNode(context, 'gain', options, ['gain']),
    StereoPannerNode: (context, options) => createNode(context, 'panner', options, ['pan']),
    ConstantSourceNode: (context, options) => createNode(context, 'keepAlive', options, ['offset']),
    BiquadFilterNode: (context, options) =>
      createNode(context, 'filter', options, ['frequency', 'detune', 'Q', 'gain']),
  };
  model.audioApi = Object.fromEntries(
    Object.entries(factories).map(([name, create]) => [
      name,
      function construct(...parameters) {
        return create(...parameters);
      },
    ])
  );
  return model;
}
