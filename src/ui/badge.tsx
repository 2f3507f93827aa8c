import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { useColors } from './theme';
import { MAX_COMPACT_FONT_SCALE, radius, spacing } from './tokens';
import { TONE_COLORS, type Tone } from './tone';

export function Badge({ title, tone }: { title: string; tone: Tone }): ReactElement {
  const colors = useColors();
  const { background, foreground } = TONE_COLORS[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text
        variant="captionStrong"
        color={foreground}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
