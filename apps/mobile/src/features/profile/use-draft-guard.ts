import { useNavigation, usePreventRemove } from 'expo-router';
import { useRef } from 'react';
import { confirm } from '@/ui';
import { useStrings } from './strings';

/** Asks before a form with changes is left. Gives the function to call once they are saved. */
export function useDraftGuard(changed: boolean): () => void {
  const t = useStrings();
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(changed, async ({ data }) => {
    const question = {
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      cancelLabel: t('keepEditing'),
      danger: true,
    };
    if (saved.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
