import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { ConfirmSheet, discardQuestion } from '../components/ui/ConfirmSheet';
import { useWords } from '../context/WordsContext';

type LeaveGuard = {
  prompt: ReactNode;
  /** Lets the screen go without a question, once its changes are saved. */
  release(): void;
};

export function useLeaveGuard(dirty: boolean): LeaveGuard {
  const { t } = useWords();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const released = useRef(false);
  usePreventRemove(dirty, ({ data }) =>
    released.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );

  function discard(): void {
    setHeld(null);
    if (held) navigation.dispatch(held);
  }

  return {
    prompt: held && <ConfirmSheet {...discardQuestion(t, discard, () => setHeld(null))} />,
    release() {
      released.current = true;
    },
  };
}
