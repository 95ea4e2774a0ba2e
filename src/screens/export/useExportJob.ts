import { useEffect, useRef, useState } from 'react';

import { createReportFile, type ReportRequest } from '@/reports/createReportFile';
import { createProgressReporter } from '@/reports/progress';
import { reportError } from '@/services/crashReporter';
import { useDatabase, useLocalizer, useServices } from '@/state/appContext';

type JobState =
  { status: 'idle' | 'sharing' | 'failed' } | { status: 'building'; fraction: number };

export interface ExportJob {
  state: JobState;
  start: (request: ReportRequest, onShared: () => void) => void;
  /** Cancels a running job and clears a failure. */
  reset: () => void;
}

/** Runs one export at a time. Leaving the screen cancels it. */
export function useExportJob(): ExportJob {
  const { files, crashReporter } = useServices();
  const database = useDatabase();
  const localizer = useLocalizer();
  const [state, setState] = useState<JobState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function exportReport(request: ReportRequest, signal: AbortSignal) {
    const reportProgress = createProgressReporter(signal, (fraction) =>
      setState({ status: 'building', fraction }),
    );
    await reportProgress(0);
    const environment = { database, localizer, now: Date.now(), renderPdf: files.renderPdf };
    const file = await createReportFile(request, environment, reportProgress);
    setState({ status: 'sharing' });
    await files.shareFile(file);
  }

  function endJob(status: 'idle' | 'failed') {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setState({ status });
  }

  function startJob(request: ReportRequest, onShared: () => void) {
    // Android rejects a second share while one is open.
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    exportReport(request, signal).then(
      () => {
        if (signal.aborted) return;
        endJob('idle');
        onShared();
      },
      (error: unknown) => {
        if (signal.aborted) return;
        endJob('failed');
        reportError(crashReporter, 'export', error);
      },
    );
  }

  return { state, start: startJob, reset: () => endJob('idle') };
}
