export const SAVE_FAILED_TOAST = {
  type: 'error',
  title: "Your changes aren't saved yet",
  message: 'Free up some storage on this device. Tonetile keeps trying.',
};

export const SAVE_RECOVERED_TOAST = {
  type: 'success',
  title: 'Your changes are saved',
};

export const ROLLED_BACK_TOAST = {
  type: 'info',
  title: 'Your jam was recovered',
  message: 'Its last save was damaged, so the very last change may be missing.',
};

export const DELETE_FAILED_TOAST = {
  type: 'error',
  title: "That jam couldn't be deleted",
  message: 'Try again in a moment.',
};

/** Keyed by the `problem` of a jam that could not be read. */
export const JAM_PROBLEM_TOASTS = {
  damaged: {
    type: 'error',
    title: "A jam couldn't be opened",
    message: 'Its file is damaged. It is kept in Your jams.',
  },
  newerSchema: {
    type: 'error',
    title: "A jam couldn't be opened",
    message: 'It needs a newer version of Tonetile. It is kept in Your jams.',
  },
  missing: {
    type: 'error',
    title: "A jam couldn't be opened",
    message: 'Its file is no longer on this device.',
  },
};
