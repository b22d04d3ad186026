/**
 * Keeps the viewport in step with playback and with the edited section. `getFollowMode()` returns
 * 'scrolling' or 'paging'. Returns a function that stops following.
 */
export function followPlayback({
  viewportStore,
  editorStore,
  playbackStore,
  getFollowMode,
  isFocused,
}) {
  const viewport = viewportStore.getState();
  const isFollowing = () => viewportStore.getState().mode !== 'still';
  // A section that the user selected while the view was following. Following resumes there.
  let queuedSectionId = null;
  let followedSectionId = null;

  function handlePlayingChange(isPlaying) {
    queuedSectionId = null;
    if (isPlaying) {
      viewport.setMode(getFollowMode());
    } else if (isFollowing() && !viewport.isHeld()) {
      viewport.setMode('still');
      viewport.panTo(0);
    }
  }

  function handleStep({ sectionId, sectionStep }) {
    if (viewport.isHeld() || !isFocused()) {
      queuedSectionId = null;
      return;
    }
    if (sectionId === queuedSectionId && sectionStep === 0) {
      queuedSectionId = null;
      viewport.setMode(getFollowMode());
    }
    if (!isFollowing()) {
      return;
    }
    if (sectionId !== editorStore.getState().sectionId) {
      followedSectionId = sectionId;
      editorStore.getState().selectSection(sectionId);
      followedSectionId = null;
    }
    if (viewportStore.getState().mode === 'paging') {
      viewport.turnToStep(sectionStep);
    } else {
      viewport.refreshView();
    }
  }

  function handleEditorChange({ jam, sectionId }, previous) {
    if (!jam) {
      return;
    }
    const isUserSelection = sectionId !== previous.sectionId && sectionId !== followedSectionId;
    if (isUserSelection) {
      queuedSectionId = isFollowing() || queuedSectionId !== null ? sectionId : null;
      viewport.setMode('still');
      viewport.panTo(0);
      return;
    }
    if (jam.sections !== previous.jam?.sections) {
      queuedSectionId = null;
    }
    viewport.refreshView();
  }

  handlePlayingChange(playbackStore.getState().isPlaying);
  const unsubscribers = [
    playbackStore.subscribe(({ isPlaying }, previous) => {
      if (isPlaying !== previous.isPlaying) {
        handlePlayingChange(isPlaying);
      }
    }),
    playbackStore.getState().subscribeToSteps(handleStep),
    editorStore.subscribe(handleEditorChange),
  ];
  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    viewport.setMode('still');
  };
}
