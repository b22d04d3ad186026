import FileMusic from 'lucide-react-native/icons/file-music';
import Link from 'lucide-react-native/icons/link';
import { useServices } from '../contexts/ServicesContext';
import { getShareMethods, shareJamFile, shareJamLink } from '../services/sharing/shareJam';
import { showToast } from '../services/showToast';

const SHARE_METHODS = {
  link: {
    label: 'Send link',
    icon: Link,
    shareJam: shareJamLink,
    firstChoiceDescription: 'The whole jam, in a message',
    secondChoiceDescription: 'A long link, which some chat apps cut short',
    failure: { title: "Couldn't send the link", message: 'Try again, or send it as a file.' },
  },
  file: {
    label: 'Send file',
    icon: FileMusic,
    shareJam: shareJamFile,
    firstChoiceDescription: 'The best way to send a jam this big',
    secondChoiceDescription: 'A small file that opens in Tonetile',
    failure: {
      title: "Couldn't send the file",
      message: 'Check that this device has free space, then try again.',
    },
  },
};

/** Returns getShareActions(jam): the menu actions that send a jam, the best first. */
export function useShareActions() {
  const services = useServices();

  return function getShareActions(jam) {
    return getShareMethods(jam).map((methodName, index) => {
      const method = SHARE_METHODS[methodName];
      return {
        label: method.label,
        description: index === 0 ? method.firstChoiceDescription : method.secondChoiceDescription,
        icon: method.icon,
        onPress: () =>
          method.shareJam(services, jam).catch(() => {
            showToast({ type: 'error', ...method.failure });
          }),
      };
    });
  };
}
