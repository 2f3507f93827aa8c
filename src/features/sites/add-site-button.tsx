import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { setDoseSite } from '@/db/dose-sites';
import { useDatabaseMutation } from '@/state/use-database-mutation';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { MAX_COMPACT_FONT_SCALE, radius, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { useSitePicker } from './use-site-picker';

const ICON_SIZE = 12;

interface AddSiteButtonProps {
  doseId: string;
  /** Identifies the dose for a screen reader. */
  doseLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** Opens the body map for a taken dose that has no site, and saves the choice. */
export function AddSiteButton({ doseId, doseLabel, style }: AddSiteButtonProps): ReactElement {
  const styles = useStyles();
  const openSitePicker = useSitePicker();
  const writeSite = useDatabaseMutation(setDoseSite, { successMessage: 'Site saved' });

  function chooseSite(): void {
    openSitePicker({
      doseId,
      site: null,
      confirmTitle: 'Save',
      onSubmit: (site) => writeSite({ doseId, site }).isSuccess,
    });
  }

  return (
    <Touchable
      label={`Add site: ${doseLabel}`}
      style={[styles.touchTarget, style]}
      onPress={chooseSite}
    >
      <View style={styles.pill}>
        <Icon source={Plus} color="accent" size={ICON_SIZE} strokeWidth={3} />
        <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          Site
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: sizes.touchTarget, alignSelf: 'flex-start', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.accentMuted,
  },
}));
