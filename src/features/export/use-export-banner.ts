import { router } from 'expo-router';
import FileArchive from 'lucide-react-native/icons/file-archive';

import { isExportDue, postponeExportPrompt } from '@/db/export-dates';
import type { Now } from '@/domain/time';
import { useDatabaseMutation } from '@/state/use-database-mutation';
import { useDatabaseQuery } from '@/state/use-database-query';
import type { BannerProps } from '@/ui/banner';

export function useExportBanner(now: Now): BannerProps | null {
  const isDue = useDatabaseQuery(isExportDue, now.date);
  const postponePrompt = useDatabaseMutation(postponeExportPrompt);

  if (!isDue) {
    return null;
  }
  return {
    icon: FileArchive,
    message: 'No recent backup',
    action: { title: 'Export', onPress: () => router.navigate('/export') },
    onDismiss: () => postponePrompt(),
  };
}
