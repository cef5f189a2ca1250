import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { confirm } from '@/ui';
import { useStrings } from './strings';

/** Asks before a form with changes is left. Gives the function to call once they are saved. */
export function useDraftGuard(changed: boolean): () => void {
  const t = useStrings();
  const [released, setReleased] = useState(false);
  const disablePrevention = usePreventRemove(changed && !released, async ({ repeat }) => {
    const question = {
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      cancelLabel: t('keepEditing'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    setReleased(true);
    repeat();
  });
  return () => {
    setReleased(true);
    disablePrevention();
  };
}
