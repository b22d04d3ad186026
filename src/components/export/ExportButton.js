import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import { useExporter, usePlayback, usePro } from '../../contexts/stores';
import { usePageLayout } from '../../hooks/usePageLayout';
import {
  estimateAudioByteCount,
  getExportedTracks,
  getFilledTracks,
} from '../../services/export/exportRequest';
import PillButton from '../PillButton';
import CaptionedAction from './CaptionedAction';
import { formatByteCount } from './exportText';
import { FORMAT_OPTIONS } from './formatOptions';

function describeFile(request) {
  if (request.format === 'midi') {
    return 'Notes, tempo and key, one track per lane';
  }
  return `16-bit stereo · about ${formatByteCount(estimateAudioByteCount(request))}`;
}

function describeEmptyExport(request) {
  return getFilledTracks(request).length === 0
    ? 'Nothing to export: these bars have no notes'
    : 'Nothing to export: every lane with notes is silent';
}

/** Starts the export of `request`. Its caption describes the file, or why there can be none. */
export default function ExportButton({ request }) {
  const navigation = useNavigation();
  const isPro = usePro((state) => state.isPro);
  const exportJam = useExporter((state) => state.exportJam);
  const stopPlayback = usePlayback((state) => state.stop);
  const { isRotatedPhone } = usePageLayout();
  const isEmpty = getExportedTracks(request).length === 0;

  function startExport() {
    // Rendering uses every core, so live playback would stutter.
    stopPlayback();
    exportJam(request);
  }

  return (
    <CaptionedAction
      caption={isEmpty ? describeEmptyExport(request) : describeFile(request)}
      isWarning={isEmpty}
    >
      {isPro ? (
        <PillButton
          icon={Share}
          label={FORMAT_OPTIONS[request.format].actionLabel}
          isCompact={isRotatedPhone}
          disabled={isEmpty}
          onPress={startExport}
        />
      ) : (
        <PillButton
          icon={Lock}
          label="Unlock Pro to export"
          isCompact={isRotatedPhone}
          onPress={() => navigation.navigate('Pro', { nextRoute: 'Export' })}
        />
      )}
    </CaptionedAction>
  );
}
