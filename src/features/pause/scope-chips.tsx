import { memo, type ReactElement } from 'react';

import type { NamedComponent } from '@/domain/component';
import { Chip, ChipGroup } from '@/ui/chip';

interface ScopeChipsProps {
  components: NamedComponent[];
  /** Null selects every component. */
  selectedId: string | null;
  onSelect: (componentId: string | null) => void;
}

export const ScopeChips = memo(function ScopeChips({
  components,
  selectedId,
  onSelect,
}: ScopeChipsProps): ReactElement | null {
  if (components.length < 2) {
    return null;
  }
  return (
    <ChipGroup>
      <Chip title="Whole cycle" isSelected={selectedId === null} onPress={() => onSelect(null)} />
      {components.map(({ id, itemName }) => (
        <Chip
          key={id}
          title={itemName}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipGroup>
  );
});
