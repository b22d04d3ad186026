import { useMemo, useState } from 'react';
import { resolveRange } from '../../services/export/exportRequest';
import { getRangeLabel } from './exportText';

const DEFAULT_OPTIONS = { format: 'mix', range: 'song', barCount: null, isSeamless: false };

/** Holds the choices of the Export screen and derives the export request from them. */
export function useExportOptions(jam, sectionId) {
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const { format, range, isSeamless } = options;
  const { sectionIds, barCount: rangeBarCount } = useMemo(
    () => resolveRange(jam, range, sectionId),
    [jam, range, sectionId]
  );
  const updateOptions = (changes) => setOptions((current) => ({ ...current, ...changes }));

  return {
    request: { format, jam, sectionIds, barCount: options.barCount ?? rangeBarCount, isSeamless },
    range,
    rangeBarCount,
    rangeLabel: getRangeLabel(range, sectionId),
    updateOptions,
    /** A new range starts at its own length. */
    selectRange: (nextRange) => updateOptions({ range: nextRange, barCount: null }),
  };
}
