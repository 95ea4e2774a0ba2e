import { millisecondsInSecond } from 'date-fns/constants';

import type { Challenge } from '@/account/signIn';
import { describeSignInFailure } from '@/i18n/describeSignInFailure';
import { useRemoteAccount } from '@/state/account/useAccount';
import { useLocalizer } from '@/state/appContext';
import { useWriteAction, type WriteAction } from '@/state/useWriteAction';

export interface SentCode extends Challenge {
  expiresInSeconds: number;
  /** The time from which the server accepts another request for this address. */
  resendAt: number;
}

interface CodeRequestHandlers {
  onSent: (sentCode: SentCode) => void;
  onError: (message: string) => void;
}

export function useCodeRequest({ onSent, onError }: CodeRequestHandlers): WriteAction<[string]> {
  const localizer = useLocalizer();
  const remote = useRemoteAccount();
  return useWriteAction(async (email: string) => {
    const result = await remote.requestCode(email, localizer.language);
    if (!result.ok) {
      onError(describeSignInFailure(result.error, localizer));
      return;
    }
    const { challengeId, expiresInSeconds, resendInSeconds } = result.value;
    const resendAt = Date.now() + resendInSeconds * millisecondsInSecond;
    onSent({ challengeId, email, expiresInSeconds, resendAt });
  });
}
