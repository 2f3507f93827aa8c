import type { ReactElement } from 'react';

import { DISCLAIMER } from '@/features/first-launch/disclaimer';
import { Card } from '@/ui/card';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export function DisclaimerSheet(): ReactElement {
  return (
    <Sheet title="Disclaimer">
      <Card>
        <Text>{DISCLAIMER}</Text>
      </Card>
    </Sheet>
  );
}
