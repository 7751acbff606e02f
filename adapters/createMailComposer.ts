import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import type { MailComposer } from '@/lib/services/MailComposer';

export function createMailComposer(
  feedbackAddress: string | undefined = process.env.EXPO_PUBLIC_FEEDBACK_ADDRESS,
): MailComposer {
  return {
    async composeFeedback(draft) {
      if (!feedbackAddress) return 'no_address';
      if (!(await isAvailableAsync())) return 'no_mail_app';
      await composeAsync({ ...draft, recipients: [feedbackAddress] });
      return 'opened';
    },
  };
}
