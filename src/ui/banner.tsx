import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { useColors } from './theme';
import { radius, sizes, spacing } from './tokens';
import { TONE_COLORS, type Tone } from './tone';
import { Touchable } from './touchable';

export interface BannerProps {
  icon: IconSource;
  message: string;
  tone?: Tone;
  action?: { title: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({
  icon,
  message,
  tone = 'accent',
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = TONE_COLORS[tone];
  const backgroundColor = colors[background];

  return (
    <View style={[styles.banner, onDismiss && styles.dismissible, { backgroundColor }]}>
      <Icon source={icon} color={foreground} />
      <Text variant="secondaryStrong" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable label={action.title} style={styles.action} onPress={action.onPress}>
          <Text variant="secondaryStrong" color={foreground} align="right">
            {action.title}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton icon={X} label="Dismiss" variant="plainMuted" onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  dismissible: { paddingRight: spacing.xs },
  message: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.md + spacing.xxs },
  action: {
    maxWidth: '45%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.md,
  },
});
