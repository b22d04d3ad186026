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
  const retainedNodes = findReachableNodes(
    context.nodes.filter(({ type }) => type === 'keepAlive')
  );
  for (const node of getProcessedNodes(context)) {
    const isFanOutSafe =
      (node.type === 'keepAlive' || isExplicit(node)) && getTargetNodes(node).every(isExplicit);
    context.checkRule(node.outputs.size < 2 || isFanOutSafe, 'A fan-out joins explicit nodes');
    context.checkRule(!findReachableNodes(getTargetNodes(node)).has(node), 'There is no cycle');
    context.checkRule(node.type !== 'delay' || retainedNodes.has(node), 'A delay is kept alive');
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

/** `device` is { startDelayMs, isAvailable }. A context whose `isStreamOpen` is false never starts. */
function createLiveContext(brokenRules, device) {
  const context = createContext(brokenRules);
  const quantumCount = Math.round(CALLBACK_INTERVAL_MS / 1000 / QUANTUM_SECONDS);
  let callbackTimer = null;
  let isStarting = false;
  function renderCallback() {
    Object.assign(context, { graphEventCount: 0, commandCount: 0 });
    context.currentTime += quantumCount * QUANTUM_SECONDS;
  }
  function startCallbacks() {
    isStarting = false;
    context.state = 'running';
    callbackTimer ??= setInterval(renderCallback, CALLBACK_INTERVAL_MS);
  }
  function stopCallbacks(state) {
    context.state = state;
    clearInterval(callbackTimer);
    callbackTimer = null;
  }
  return Object.assign(context, {
    isStreamOpen: device.isAvailable,
    async resume() {
      if (!context.isStreamOpen) {
        throw new Error('Failed to resume audio context.');
      }
      context.checkRule(!isStarting, 'A stream that is starting is not resumed again');
      isStarting = true;
      if (device.startDelayMs > 0) {
        setTimeout(startCallbacks, device.startDelayMs);
      } else {
        startCallbacks();
      }
    },
    suspend: async () => stopCallbacks('suspended'),
    close: async () => stopCallbacks('closed'),
  });
}

/**
 * A silent Web Audio API with the limits of react-native-audio-api's native engine, as listed in
 * docs/audio.md. It offers only the nodes and members that are known to work there, and collects
 * every rule that its caller breaks in `brokenRules`. The live context runs on the global timers.
 */
export function createNativeModel() {
  const model = {
    brokenRules: new Set(),
    device: { startDelayMs: 0, isAvailable: true },
    liveContext: null,
    renderCount: 0,
    maxRenderCount: 0,
    retainedBufferCount: 0,
    isSuspendLate: false,
  };

  function createOfflineContext(channelCount, length) {
    const context = createContext(model.brokenRules);
    const waitForThread = () => new Promise((resolve) => setTimeout(resolve, 10));
    let suspension = null;
    context.suspend = (time) =>
      new Promise((resolve) => {
        context.checkRule(time * SAMPLE_RATE < length, 'A context suspends before its end');
        suspension = model.isSuspendLate ? null : { resolve };
      });
    context.startRendering = async () => {
      checkTopology(context);
      model.renderCount += 1;
      model.maxRenderCount = Math.max(model.maxRenderCount, model.renderCount);
      await waitForThread();
      if (suspension) {
        // No source is heard after the suspension, so each counts as finished.
        context.sources.forEach((source) => source.stop(0));
        context.currentTime = length / SAMPLE_RATE;
        await new Promise((resolve) => {
          context.resume = async () => resolve();
          suspension.resolve();
        });
      }
      await waitForThread();
      model.renderCount -= 1;
      model.retainedBufferCount += context.sources.filter(({ state }) => state.buffer).length;
      return createSilentBuffer(channelCount, length);
    };
    return context;
  }

  const factories = {
    AudioContext: () => (model.liveContext = createLiveContext(model.brokenRules, model.device)),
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
      function constructNode(...parameters) {
        return create(...parameters);
      },
    ])
  );
  return model;
}
