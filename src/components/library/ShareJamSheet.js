import { useShareActions } from '../../hooks/useShareActions';
import MenuSheet from '../MenuSheet';

/** Offers the ways to send `jam`, the best first. */
export default function ShareJamSheet({ jam, onClose }) {
  const getShareActions = useShareActions();
  return (
    <MenuSheet title="Share" subtitle={jam.name} actions={getShareActions(jam)} onClose={onClose} />
  );
}
