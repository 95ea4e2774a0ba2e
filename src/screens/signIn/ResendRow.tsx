import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { InfoRow, ListRow } from '@/components/controls/ListRow';
import { useLocalizer } from '@/state/appContext';

function formatCountdown(seconds: number): string {
  const minutes = Math.floor(seconds / secondsInMinute);
  return `${minutes}:${String(seconds % secondsInMinute).padStart(2, '0')}`;
}

export function ResendRow({ resendAt, onResend }: { resendAt: number; onResend: () => void }) {
  const { t } = useLocalizer();
  // Reads the clock instead of counting ticks, because timers pause while the mail app is open.
  const [now, setNow] = useState(Date.now);
  const remainingSeconds = Math.ceil((resendAt - now) / millisecondsInSecond);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const interval = setInterval(() => setNow(Date.now()), millisecondsInSecond);
    return () => clearInterval(interval);
  }, [isWaiting]);

  return isWaiting ? (
    <InfoRow
      icon="time-outline"
      tone="secondary"
      title={t('account.code.resendIn', { time: formatCountdown(remainingSeconds) })}
    />
  ) : (
    <ListRow icon="refresh" tone="blue" title={t('account.code.resend')} onPress={onResend} />
  );
}
