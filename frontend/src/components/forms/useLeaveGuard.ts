import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { warnBeforeUnload } from '@/device/unload';
import { useCommonText } from '@/text/common';
import { askFirst } from '../askFirst';

export function useLeaveGuard(unsaved: boolean): void {
  const t = useCommonText();
  const navigation = useNavigation();
  useEffect(() => (unsaved ? warnBeforeUnload() : undefined), [unsaved]);
  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: t('discardTitle'),
      message: t('discardBody'),
      confirmLabel: t('discard'),
      cancelLabel: t('keepEditing'),
    };
    if (await askFirst(question)) navigation.dispatch(data.action);
  });
}
