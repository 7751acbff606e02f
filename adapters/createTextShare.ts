import { Platform, Share } from 'react-native';

import type { TextShare } from '@/lib/services/TextShare';

export function createTextShare(): TextShare {
  return {
    async shareText({ title, message }) {
      // Android ignores `url`, so links travel inside `message`.
      const { action } = await Share.share(
        { title, message },
        { subject: title, dialogTitle: title },
      );
      // Android resolves with `sharedAction` as soon as the chooser opens, even if it is cancelled.
      if (Platform.OS === 'android') return 'unconfirmed';
      return action === Share.sharedAction ? 'shared' : 'dismissed';
    },
  };
}
