import Repeat from 'lucide-react-native/icons/repeat';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { palette } from '../../constants/tokens';
import NoticeRow from '../NoticeRow';
import SwitchRow from '../SwitchRow';
import ExportButton from './ExportButton';
import ExportPage from './ExportPage';
import { describeSilentTracks } from './exportText';
import FormatPicker from './FormatPicker';
import LengthCard from './LengthCard';
import OutcomeNotice from './OutcomeNotice';

/** The choices before an export. `options` is the result of useExportOptions. */
export default function ExportOptionsPage({ options, sectionId }) {
  const { request, updateOptions } = options;
  const silentTracksText = describeSilentTracks(request);

  const formatControls = (
    <>
      <OutcomeNotice />
      <FormatPicker value={request.format} onChange={(format) => updateOptions({ format })} />
      {silentTracksText !== '' && (
        <NoticeRow
          icon={VolumeX}
          color={palette.gold}
          title="Silent lanes are left out"
          message={`${silentTracksText} Stems keep every lane.`}
        />
      )}
    </>
  );
  const lengthControls = (
    <>
      <LengthCard options={options} sectionId={sectionId} />
      {request.format !== 'midi' && (
        <SwitchRow
          icon={Repeat}
          title="Seamless loop"
          description={
            request.isSeamless
              ? 'Exactly these bars. The tail wraps round to the start'
              : 'Off: the last notes ring out'
          }
          value={request.isSeamless}
          onValueChange={(isSeamless) => updateOptions({ isSeamless })}
        />
      )}
    </>
  );

  return (
    <ExportPage
      jamName={request.jam.name}
      primary={formatControls}
      secondary={lengthControls}
      action={<ExportButton request={request} />}
    />
  );
}
