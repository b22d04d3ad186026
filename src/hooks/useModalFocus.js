import { useEffect, useRef } from 'react';
import { useServices } from '../contexts/ServicesContext';

let lastPressedRef = { current: null };

/** Records the control that screen-reader focus returns to when the sheet it opens has closed. */
export function recordPressedControl(controlRef) {
  lastPressedRef = controlRef;
}

/** Moves screen-reader focus to the returned ref on mount, and back to the opener on unmount. */
export function useModalFocus() {
  const { screenReader } = useServices();
  const targetRef = useRef(null);

  useEffect(() => {
    const openerRef = lastPressedRef;
    screenReader.focusElement(targetRef.current);
    return () => {
      if (openerRef.current) {
        screenReader.focusElement(openerRef.current);
      }
    };
  }, [screenReader]);

  return targetRef;
}
