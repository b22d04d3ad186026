import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useEffect } from 'react';
import { palette } from '../../../constants/tokens';
import { useBoard, useGrid } from '../GridContext';
import BarChip from './BarChip';

/** The "?" of tablets. Help ends with it, as when Split View shrinks the app to a phone's width. */
export default function HelpButton() {
  const { setHelpOn } = useGrid().boardStore.getState();
  const isHelpOn = useBoard((state) => state.isHelpOn);

  useEffect(() => () => setHelpOn(false), [setHelpOn]);

  return (
    <BarChip
      label="Help"
      aria-selected={isHelpOn}
      helpText="Help"
      icon={CircleQuestionMark}
      backgroundColor={isHelpOn ? palette.primary : palette.control}
      onPress={() => setHelpOn(!isHelpOn)}
    />
  );
}
