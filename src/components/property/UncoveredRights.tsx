import type { ReactNode } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import type { Property } from '../../domain/model';
import { needsRecheck, scenarioFloors } from '../../domain/scenario';
import { coverAssumedRights } from '../../state/propertyActions';
import { RecheckBanner } from '../roi/RecheckBanner';

export function UncoveredRights({ property }: { property: Property }): ReactNode {
  const { notebook } = useRuntime();
  if (!needsRecheck(property)) return null;
  return (
    <RecheckBanner
      floors={scenarioFloors(property)}
      onCover={() => coverAssumedRights(notebook, property.id)}
    />
  );
}
