import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { Screen } from './screen';
import { useCloseScreen } from './use-close-screen';

/** Stands in for a route or a record that does not exist. */
export function MissingScreen(): ReactElement {
  const closeScreen = useCloseScreen();

  return (
    <Screen>
      <EmptyState icon={SearchX} title="Nothing here" message="It may have been deleted.">
        <Button title="Go back" onPress={closeScreen} />
      </EmptyState>
    </Screen>
  );
}
