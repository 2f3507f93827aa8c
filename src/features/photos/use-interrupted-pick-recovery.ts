import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/services/services-context';
import { addInterruptedPhoto } from '@/workflows/add-photo';

import { usePhotoRowWriter } from './use-photo-row-writer';

/**
 * Adds the photo of a pick during which Android restarted the app. The day that it was meant for is
 * lost, so it is dated today and opens with its date ready to correct.
 */
export function useInterruptedPickRecovery(): void {
  const services = useServices();
  const writePhotoRow = usePhotoRowWriter();

  const recoverPick = useEffectEvent(async () => {
    const id = services.generateId();
    const { date } = services.clock.getNow();
    const outcome = await addInterruptedPhoto(services, (file) =>
      writePhotoRow({ id, date, ...file }),
    );
    if (outcome === 'added') {
      router.navigate(`/photo-details?entryId=${id}`);
    } else if (outcome !== 'cancelled' && outcome !== 'refused') {
      services.toast.showError('The photo was not added. Try again.');
    }
  });

  useEffect(() => void recoverPick(), []);
}
