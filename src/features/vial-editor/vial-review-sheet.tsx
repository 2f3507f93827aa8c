import type { ReactElement } from 'react';

import { useScreenRequest } from '@/state/screen-request';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Footnote } from '@/ui/footnote';
import { ListRow } from '@/ui/list-row';
import { MissingScreen } from '@/ui/missing-screen';
import { RowGroup } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import { useCloseScreen } from '@/ui/use-close-screen';
import { useCloseWithAction } from '@/ui/use-close-with-action';

import { preventNumberBreaks } from './prevent-number-breaks';
import { vialReviewRequestAtom } from './use-vial-review';

export function VialReviewSheet(): ReactElement {
  const request = useScreenRequest(vialReviewRequestAtom);
  const styles = useStyles();
  const closeScreen = useCloseScreen();
  const closeWithAction = useCloseWithAction();

  if (request === null) {
    return <MissingScreen />;
  }
  const { changes, hasNewConcentration, footnote, onConfirm } = request;

  return (
    <Sheet
      title={request.title}
      footer={
        <>
          <Button title={request.confirmTitle} onPress={() => closeWithAction(onConfirm)} />
          <Button title="Keep editing" variant="plain" onPress={closeScreen} />
        </>
      }
    >
      {changes.map(({ title, detail }, index) => (
        <Card key={index} style={[styles.change, hasNewConcentration && styles.warning]}>
          <Text variant="title">{preventNumberBreaks(title)}</Text>
          {detail !== undefined && (
            <Text variant="secondary" color="textSecondary">
              {preventNumberBreaks(detail)}
            </Text>
          )}
        </Card>
      ))}
      <RowGroup>
        <ListRow title="Now" value={request.nextText} />
        <ListRow title="Before" value={request.previousText} />
      </RowGroup>
      {footnote !== null && <Footnote>{footnote}</Footnote>}
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  change: { gap: spacing.xxs },
  warning: { backgroundColor: colors.warningMuted },
}));
