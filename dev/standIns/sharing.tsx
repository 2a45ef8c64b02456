import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { AppText } from '../../src/components/ui/AppText';
import { Card } from '../../src/components/ui/Card';
import type { Sharing } from '../../src/services/sharing';
import { DevWindow } from '../DevWindow';

const shared = createStore<{ text: string | null }>(() => ({ text: null }));

export const sharingStandIn: Sharing = { shareText: async (text) => shared.setState({ text }) };

export function ShareSheetStandIn(): ReactNode {
  const { text } = useStore(shared);
  if (text === null) return null;
  return (
    <DevWindow title="Share sheet (stand-in)" onClose={() => shared.setState({ text: null })}>
      <Card>
        <AppText selectable testID="shared-text">
          {text}
        </AppText>
      </Card>
    </DevWindow>
  );
}
