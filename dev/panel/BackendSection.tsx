import { useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { setStringAsync } from 'expo-clipboard';

import { Chip, ChipGroup } from '@/components/controls/Chip';
import { InfoRow, ListRow } from '@/components/controls/ListRow';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { showToast } from '@/state/toastStore';

import type { FaultMode } from '../backend/faultSwitch';
import type { SentMail } from '../backend/standInMailer';
import { BACKEND_URL } from '../browser/backendUrl';

const POLL_INTERVAL_MS = 1500;
const MAX_LISTED_CODES = 3;
const FAULT_URL = `${BACKEND_URL}/dev/fault`;

const FAULT_OPTIONS: { mode: FaultMode; label: string }[] = [
  { mode: 'succeed', label: 'Succeed' },
  { mode: 'delay', label: 'Delay' },
  { mode: 'fail', label: 'Fail' },
  { mode: 'unauthorized', label: '401' },
];

async function copyCode(code: string): Promise<void> {
  if (await setStringAsync(code)) showToast({ message: 'Code copied' });
}

function LatestCodes() {
  const { data: sentMail = [], isError } = useQuery({
    queryKey: ['devMail'],
    queryFn: async () => (await axios.get<SentMail[]>(`${BACKEND_URL}/dev/mail`)).data,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return (
    <Section title="Sign-in codes" footnote="No mail is sent. Select a code to copy it.">
      <RowGroup>
        {sentMail.length === 0 && (
          <InfoRow tone="secondary" title={isError ? 'The backend is unreachable' : 'None yet'} />
        )}
        {sentMail.slice(0, MAX_LISTED_CODES).map(({ email, code }) => (
          <ListRow
            key={code}
            icon="copy-outline"
            tone="blue"
            title={code}
            subtitle={email}
            onPress={() => void copyCode(code)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function FaultSwitch() {
  const { data: currentMode, refetch } = useQuery({
    queryKey: ['devFault'],
    queryFn: async () => (await axios.get<{ mode: FaultMode }>(FAULT_URL)).data.mode,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const { mutate: setMode } = useMutation({
    mutationFn: (mode: FaultMode) => axios.put(FAULT_URL, { mode }),
    onSettled: () => refetch(),
  });
  return (
    <Section title="Backend responses">
      <ChipGroup label="Backend responses">
        {FAULT_OPTIONS.map(({ mode, label }) => (
          <Chip
            key={mode}
            label={label}
            isSelected={mode === currentMode}
            onPress={() => setMode(mode)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

export function BackendSection() {
  return (
    <>
      <LatestCodes />
      <FaultSwitch />
    </>
  );
}
