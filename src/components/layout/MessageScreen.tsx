import type { ComponentProps, ReactNode } from 'react';
import { layout } from '../../theme';
import { EmptyState } from '../ui/EmptyState';
import { ScrollBody } from '../ui/ScrollBody';
import { Header } from './Header';
import { Screen } from './Screen';

type Props = ComponentProps<typeof EmptyState> & { heading: string };

export function MessageScreen({ heading, ...message }: Props): ReactNode {
  return (
    <Screen header={<Header title={heading} />}>
      <ScrollBody style={layout.centered}>
        <EmptyState {...message} />
      </ScrollBody>
    </Screen>
  );
}
