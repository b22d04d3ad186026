import { getSection } from '../../../music/sections';
import { createRange } from '../../../utils/math';
import { createLedWriter } from './createLedWriter';
import { createPadGestures } from './createPadGestures';
import { getButtonLed, getPadLed, UNLIT_LED } from './surfaceLeds';
import { getPadCell, getPageCount, getViewChanges, SURFACE_ROW_COUNT } from './surfaceView';

/** Maps the open jam onto the controller at `portId` until `end()` restores its normal mode. */
export function createSurfaceSession({ portId, profile, midiPort, editorStore, playbackStore }) {
  const { columnCount } = profile;
  const pads = createRange(columnCount).flatMap((column) =>
    createRange(SURFACE_ROW_COUNT).map((row) => ({ column, row }))
  );
  const sendMessages = (messages) =>
    messages.forEach((bytes) => midiPort.sendToPort(portId, bytes));
  const decodeMessage = profile.createDecoder();
  const ledWriter = createLedWriter({ profile, sendMessages });
  const gestures = createPadGestures({
    editorStore,
    previewNote: (note) => playbackStore.getState().previewNote(note),
  });

  let selection = { track: 'melody', pageIndex: 0, showsUpperRows: false };
  /** `{ sectionId, sectionStep }` of the step being heard, or null while stopped. */
  let playhead = null;
  /** The pads turn pages with the playhead from Play until a pad or a page button is pressed. */
  let isFollowing = true;
  /** False while the player has left the mapping's mode on the device itself. */
  let isModeActive = true;

  function getView() {
    const editor = editorStore.getState();
    const isOnPlayhead = isFollowing && playhead !== null;
    const sectionId = isOnPlayhead ? playhead.sectionId : editor.sectionId;
    const section = getSection(editor.jam, sectionId);
    const pageIndex = Math.min(
      isOnPlayhead ? Math.floor(playhead.sectionStep / columnCount) : selection.pageIndex,
      getPageCount({ section, columnCount }) - 1
    );
    return { ...selection, sectionId, section, columnCount, pageIndex };
  }

  function getScene() {
    const view = getView();
    return {
      jam: editorStore.getState().jam,
      view,
      isPlaying: playbackStore.getState().isPlaying,
      playheadStep: playhead?.sectionId === view.sectionId ? playhead.sectionStep : null,
    };
  }

  function renderLeds() {
    if (!isModeActive) {
      return;
    }
    const scene = editorStore.getState().jam ? getScene() : null;
    ledWriter.writeLeds([
      ...pads.map((pad) => ({
        address: profile.getPadAddress(pad.column, pad.row),
        led: scene ? getPadLed(scene, pad) : UNLIT_LED,
      })),
      ...Object.entries(profile.buttons).map(([command, address]) => ({
        address,
        led: scene ? getButtonLed(scene, command) : UNLIT_LED,
      })),
    ]);
  }

  function initializeSurface() {
    sendMessages(profile.configurationMessages);
    ledWriter.invalidateLeds();
    renderLeds();
  }

  function stopFollowing(view) {
    isFollowing = false;
    selection = { ...selection, pageIndex: view.pageIndex };
    if (view.sectionId !== editorStore.getState().sectionId) {
      editorStore.getState().selectSection(view.sectionId);
    }
  }

  function pressPad(pad, timestampMs) {
    const view = getView();
    const cell = getPadCell(view, pad);
    if (cell) {
      stopFollowing(view);
      gestures.pressPad(pad, { sectionId: view.sectionId, cell, timestampMs });
    }
  }

  function pressButton(command) {
    if (command === 'play') {
      playbackStore.getState().togglePlayback();
      return;
    }
    const view = getView();
    const changes = getViewChanges(view, command);
    // A held pad survives a page turn, so that a note can be sustained across pages.
    if ('pageIndex' in changes) {
      stopFollowing(view);
    } else {
      gestures.cancelGestures();
    }
    selection = { ...selection, ...changes };
    renderLeds();
  }

  function changeMode(isActive) {
    isModeActive = isActive;
    gestures.cancelGestures();
    if (isActive) {
      initializeSurface();
    }
  }

  function handleMessage(message) {
    const event = message.portId === portId ? decodeMessage(message.bytes) : null;
    if (event?.type === 'modeChange') {
      changeMode(event.isActive);
    } else if (event && isModeActive && editorStore.getState().jam) {
      const handlers = {
        padPress: () => pressPad(event, message.timestampMs),
        padRelease: () => gestures.releasePad(event),
        buttonPress: () => pressButton(event.command),
      };
      handlers[event.type]();
    }
  }

  const unsubscribers = [
    midiPort.subscribeToMessages(handleMessage),
    editorStore.subscribe(({ jam }, previous) => {
      if (jam?.id !== previous.jam?.id) {
        gestures.cancelGestures();
      }
      renderLeds();
    }),
    playbackStore.subscribe(({ isPlaying }, previous) => {
      if (isPlaying !== previous.isPlaying) {
        playhead = null;
        isFollowing = true;
        renderLeds();
      }
    }),
    playbackStore.getState().subscribeToSteps(({ sectionId, sectionStep }) => {
      if (playbackStore.getState().isPlaying) {
        playhead = { sectionId, sectionStep };
        renderLeds();
      }
    }),
  ];
  sendMessages(profile.enterMessages);
  initializeSurface();

  return {
    end() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      gestures.cancelGestures();
      sendMessages(profile.leaveMessages);
    },
  };
}
