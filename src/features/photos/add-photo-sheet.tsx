import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Images from 'lucide-react-native/icons/images';
import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { getEarlierDate } from '@/domain/dates';
import type { ImageSource } from '@/services/image-picker-service';
import { useServices } from '@/services/services-context';
import { useFormatter } from '@/state/formatter-context';
import { useToday } from '@/state/use-now';
import { useRouteDate } from '@/state/use-route-date';
import { Banner } from '@/ui/banner';
import { Card } from '@/ui/card';
import { Footnote } from '@/ui/footnote';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { sizes } from '@/ui/tokens';
import { useCloseScreen } from '@/ui/use-close-screen';
import { addPhoto, type PhotoFailure } from '@/workflows/add-photo';

import { usePhotoRowWriter } from './use-photo-row-writer';

const DENIED_MESSAGES: Record<ImageSource, string> = {
  camera: 'Planner isn’t allowed to use the camera.',
  library: 'Planner isn’t allowed to open your photos.',
};

const FAILURE_MESSAGES: Record<Exclude<PhotoFailure, 'denied'>, string> = {
  unreadable: 'That image can’t be read. Choose another one.',
  diskFull: 'Not enough space for the photo. Free up some storage and try again.',
  failed: 'The photo couldn’t be added. Try again, or choose another one.',
};

interface FailedAttempt {
  failure: PhotoFailure;
  source: ImageSource;
}

function FailureBanner({ failure, source }: FailedAttempt): ReactElement {
  const { systemSettings } = useServices();

  if (failure !== 'denied') {
    return <Banner icon={CircleAlert} tone="danger" message={FAILURE_MESSAGES[failure]} />;
  }
  return (
    <Banner
      icon={CircleAlert}
      tone="warning"
      message={DENIED_MESSAGES[source]}
      action={{ title: 'Open Settings', onPress: () => void systemSettings.openAppSettings() }}
    />
  );
}

export function AddPhotoSheet(): ReactElement {
  const services = useServices();
  const colors = useColors();
  const formatter = useFormatter();
  const today = useToday();
  const date = getEarlierDate(useRouteDate(), today);
  const closeScreen = useCloseScreen();
  const writePhotoRow = usePhotoRowWriter();
  const [failedAttempt, setFailedAttempt] = useState<FailedAttempt | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  // The second tap of a double tap can arrive before `isAdding` has rendered.
  const isAddingRef = useRef(false);

  async function addFromSource(source: ImageSource): Promise<void> {
    if (isAddingRef.current) {
      return;
    }
    isAddingRef.current = true;
    setIsAdding(true);
    setFailedAttempt(null);

    const outcome = await addPhoto(services, source, (file) =>
      writePhotoRow({ id: services.generateId(), date, ...file }),
    );
    if (outcome === 'added') {
      closeScreen();
      return;
    }
    if (outcome !== 'cancelled' && outcome !== 'refused') {
      setFailedAttempt({ failure: outcome, source });
    }
    isAddingRef.current = false;
    setIsAdding(false);
  }

  return (
    <Sheet title="Add a photo" subtitle={formatter.formatUnambiguousDate(date, today, 'medium')}>
      {failedAttempt && <FailureBanner {...failedAttempt} />}
      {isAdding ? (
        <Card style={styles.progress}>
          <ActivityIndicator aria-label="Adding the photo" color={colors.accent} />
          <Text color="textSecondary">Adding the photo…</Text>
        </Card>
      ) : (
        <RowGroup>
          <ListRow
            icon={Camera}
            title="Take a photo"
            onPress={() => void addFromSource('camera')}
          />
          <ListRow
            icon={Images}
            title="Choose from library"
            onPress={() => void addFromSource('library')}
          />
        </RowGroup>
      )}
      <Footnote>It stays inside Planner, without its location or other hidden details.</Footnote>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: 2 * sizes.row, alignItems: 'center', justifyContent: 'center' },
});
