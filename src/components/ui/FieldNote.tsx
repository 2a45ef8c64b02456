import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

type Props = { error?: string; hint?: string };

export function FieldNote({ error, hint }: Props): ReactNode {
  useAnnouncement(error);
  if (error)
    return (
      <AppText variant="caption" color="danger" role="alert">
        {error}
      </AppText>
    );
  return (
    !!hint && (
      <AppText variant="caption" color="secondary">
        {hint}
      </AppText>
    )
  );
}
