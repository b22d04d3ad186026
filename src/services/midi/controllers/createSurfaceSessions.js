import { findControllerProfile } from './controllerProfiles';
import { createSurfaceSession } from './createSurfaceSession';

/** Keeps one session for each open controller port. */
export function createSurfaceSessions({ midiPort, editorStore, playbackStore }) {
  const sessionsByPortId = new Map();

  return {
    /** Starts a session for each open controller in `ports` and ends every other session. */
    updateSessions(ports) {
      const controllers = ports.filter(
        (port) => port.isReserved && port.status === 'open' && findControllerProfile(port)
      );
      for (const [portId, session] of sessionsByPortId) {
        if (!controllers.some(({ id }) => id === portId)) {
          sessionsByPortId.delete(portId);
          session.end();
        }
      }
      for (const port of controllers.filter(({ id }) => !sessionsByPortId.has(id))) {
        const profile = findControllerProfile(port);
        sessionsByPortId.set(
          port.id,
          createSurfaceSession({ portId: port.id, profile, midiPort, editorStore, playbackStore })
        );
      }
    },
  };
}
