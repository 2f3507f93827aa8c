import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import { countStoredTables } from '@/db/all-tables';
import { useLastExportText } from '@/features/export/use-last-export-text';
import { CountStats } from '@/features/transfer/count-stats';
import { useDatabaseQuery } from '@/state/use-database-query';
import { BusyButton } from '@/ui/busy-button';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Footnote } from '@/ui/footnote';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';
import { TextFieldRow } from '@/ui/text-field-row';
import { createThemedStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';

import { useClearAllData } from './use-clear-all-data';

const CONFIRMATION_WORD = 'DELETE';

export function ClearDataSheet(): ReactElement {
  const styles = useStyles();
  const counts = useDatabaseQuery(countStoredTables);
  const lastExportText = useLastExportText();
  const { isClearing, clearData } = useClearAllData();
  const [typedText, setTypedText] = useState('');

  return (
    <Sheet
      title="Clear all data?"
      subtitle="This erases your whole log from this phone and can’t be undone."
      footer={
        isClearing ? (
          <BusyButton title="Clearing…" />
        ) : (
          <Button
            title="Clear all data"
            variant="danger"
            disabled={typedText.trim() !== CONFIRMATION_WORD}
            onPress={() => void clearData()}
          />
        )
      }
    >
      <Card>
        <CountStats counts={counts} />
      </Card>
      <Footnote>Settings and reminders are reset too. Your trial and purchase stay.</Footnote>
      {!isClearing && (
        <RowGroup>
          <ListRow
            icon={Share}
            title="Export first"
            subtitle={lastExportText}
            onPress={() => router.replace('/export')}
          />
          <TextFieldRow
            label={`Type ${CONFIRMATION_WORD}`}
            autoCapitalize="characters"
            autoCorrect={false}
            value={typedText}
            style={styles.input}
            onChangeText={setTypedText}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
