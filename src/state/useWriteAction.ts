import { useRef, useState } from 'react';

import { reportError } from '@/services/crashReporter';

import { useLocalizer, useServices } from './appContext';
import { showToast } from './toastStore';

export interface WriteAction<Arguments extends unknown[]> {
  run: (...actionArguments: Arguments) => void;
  isRunning: boolean;
}

export function useWriteFailureHandler(): (error: unknown) => void {
  const { crashReporter } = useServices();
  const { t } = useLocalizer();
  return (error) => {
    reportError(crashReporter, 'databaseWrite', error);
    showToast({ message: t('common.writeFailed'), isError: true });
  };
}

/** Wraps a database write: a tap during the write is ignored, and a failure shows an error. */
export function useWriteAction<Arguments extends unknown[]>(
  write: (...actionArguments: Arguments) => Promise<void>,
): WriteAction<Arguments> {
  const handleWriteFailure = useWriteFailureHandler();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let through a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  function runWrite(...actionArguments: Arguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void write(...actionArguments)
      .catch(handleWriteFailure)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { run: runWrite, isRunning };
}
