import { useEffect, useRef, useState } from 'react';

import { loadSpreadsheetReader } from '@/logic/spreadsheet/loadSpreadsheetReader';
import type { ProductTables } from '@/logic/spreadsheet/productTable';
import type { SpreadsheetError, SpreadsheetFile } from '@/logic/spreadsheet/worksheet';
import { reportError } from '@/services/crashReporter';
import { useLocalizer, useServices } from '@/state/appContext';

export interface Spreadsheet {
  name: string;
  tables: ProductTables;
}

type ReaderState =
  | { status: 'idle' | 'reading' }
  | { status: 'failed'; error: SpreadsheetError }
  | { status: 'read'; spreadsheet: Spreadsheet };

interface SpreadsheetReader {
  state: ReaderState;
  pickFile: () => void;
  readText: (text: string) => void;
  reset: () => void;
}

export function useSpreadsheetReader(): SpreadsheetReader {
  const { t } = useLocalizer();
  const { spreadsheetPicker, crashReporter } = useServices();
  const [state, setState] = useState<ReaderState>({ status: 'idle' });
  // The system picker rejects a second call while it is open.
  const isRunningRef = useRef(false);

  // Loads while the seller looks for a file. After a failure, `readSource` loads it again.
  useEffect(() => {
    loadSpreadsheetReader().catch(() => undefined);
  }, []);

  async function readSource(name: string, source: SpreadsheetFile | string) {
    setState({ status: 'reading' });
    // Parsing blocks the thread, so the spinner has to be drawn first.
    await new Promise((resolve) => setTimeout(resolve, 0));
    const { readSpreadsheet } = await loadSpreadsheetReader();
    const tables = await readSpreadsheet(source);
    setState(
      tables.ok
        ? { status: 'read', spreadsheet: { name, tables: tables.value } }
        : { status: 'failed', error: tables.error },
    );
  }

  async function readPickedFile() {
    const file = await spreadsheetPicker.pickFile();
    if (file) await readSource(file.name, file).finally(() => file.deleteCopy());
  }

  function runTask(task: () => Promise<void>) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    void task()
      .catch((error: unknown) => {
        reportError(crashReporter, 'import', error);
        setState({ status: 'failed', error: 'unreadable' });
      })
      .finally(() => {
        isRunningRef.current = false;
      });
  }

  return {
    state,
    pickFile: () => runTask(readPickedFile),
    readText: (text) => runTask(() => readSource(t('catalog.paste.sourceName'), text)),
    reset: () => setState({ status: 'idle' }),
  };
}
