import type { ReactElement } from 'react';

import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

export function EmptyCard({ message }: { message: string }): ReactElement {
  return (
    <Card>
      <Text color="textSecondary">{message}</Text>
    </Card>
  );
}
