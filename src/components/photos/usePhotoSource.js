import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { getPhotoSource } from '../../services/photos/getPhotoSource';
import { selectPhotoUpload } from '../../store/slices/outboxSelectors';
import { selectDownloadRetryKey } from '../../store/slices/photoSelectors';

/**
 * Resolves the expo-image source of one photo. After `handleError`, it resolves the source again
 * whenever the retry key changes. The calling component must be keyed by `evidence.id`.
 * @param {{id: string, uploadState?: string}} evidence
 * @param {'full'|'thumbnail'} size
 * @returns {{status: 'resolving'|'available'|'notUploaded'|'discarded'|'failed', source?: object, handleError: () => void}}
 */
export function usePhotoSource({ id, uploadState }, size) {
  const services = useServices();
  const [attempt, setAttempt] = useState({ status: 'resolving' });
  const isLocal = useSelector((state) => Boolean(selectPhotoUpload(state, id)));
  // The key is frozen while the source works, so a visible photo never reloads.
  const retryKey = useSelector((state) =>
    attempt.status === 'available' ? attempt.retryKey : selectDownloadRetryKey(state),
  );

  useEffect(() => {
    let isCurrent = true;
    const missingStatus = uploadState === 'failed' ? 'discarded' : 'notUploaded';
    getPhotoSource(services, { id, uploadState }, size)
      .then((source) => ({ status: source ? 'available' : missingStatus, source, retryKey }))
      .catch(() => ({ status: 'failed' }))
      .then((nextAttempt) => isCurrent && setAttempt(nextAttempt));
    return () => {
      isCurrent = false;
    };
  }, [services, id, uploadState, size, isLocal, retryKey]);

  return {
    status: attempt.status,
    source: attempt.source,
    handleError: () => setAttempt({ status: 'failed' }),
  };
}
