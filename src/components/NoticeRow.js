import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext';
import OptionRow from './OptionRow';

/** A tinted row that reports a state. A screen reader announces it when it appears or changes. */
export default function NoticeRow({ icon, color, title, message }) {
  const { screenReader } = useServices();

  useEffect(() => {
    screenReader.announce(`${title}. ${message}`);
  }, [screenReader, title, message]);

  return (
    <OptionRow
      accessible
      icon={icon}
      iconColor={color}
      highlightColor={color}
      title={title}
      description={message}
    />
  );
}
