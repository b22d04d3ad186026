import EmptyJamPage from '../components/export/EmptyJamPage';
import ExportFlow from '../components/export/ExportFlow';
import { useEditor } from '../contexts/stores';
import { isSectionFilled } from '../music/sections';

/** Exports the open jam as a mix, stems or a MIDI file. */
export default function ExportScreen() {
  const jam = useEditor((state) => state.jam);
  const sectionId = useEditor((state) => state.sectionId);

  if (!jam?.sections.some(isSectionFilled)) {
    return <EmptyJamPage jamName={jam?.name} />;
  }
  return <ExportFlow key={jam.id} jam={jam} sectionId={sectionId} />;
}
