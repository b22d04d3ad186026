import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { loadImportPreview } from '../../services/sharing/loadImportPreview';

const LOADING_PREVIEW = { status: 'loading' };

/** Returns the result of `loadImportPreview` for `source`, with the status 'loading' until then. */
export function useImportPreview(source) {
  const services = useServices();
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    loadImportPreview(services, source).then((preview) => {
      if (isCurrent) {
        setResult({ source, preview });
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [services, source]);

  return result?.source === source ? result.preview : LOADING_PREVIEW;
}
