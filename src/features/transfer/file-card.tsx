import FileArchive from 'lucide-react-native/icons/file-archive';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TableCounts } from '@/domain/table-counts';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { IconTile } from '@/ui/icon-tile';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

import { CountStats } from './count-stats';

/** Holds the name of an export on one line. With less room, the badge moves under the text. */
const MIN_TEXT_WIDTH = 192;

interface FileCardProps {
  name: string;
  description: string;
  counts?: TableCounts;
  isChecked?: boolean;
}

export function FileCard({ name, description, counts, isChecked }: FileCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={FileArchive} />
        <View style={styles.details}>
          <View style={styles.text}>
            <Text variant="bodyStrong">{name}</Text>
            <Text variant="secondary" color="textSecondary">
              {description}
            </Text>
          </View>
          {isChecked && <Badge title="Checked" tone="success" />}
        </View>
      </View>
      {counts && <CountStats counts={counts} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH },
});
