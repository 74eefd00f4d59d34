import { exportEndpoints } from '@rotaloom/core/contract/exports';
import type { ReactNode } from 'react';
import { Card, DetailRow } from '@/components/common';
import { DownloadButton } from './DownloadButton';

export function FullExportCard(): ReactNode {
  return (
    <Card
      tone="info"
      title="Full export"
      actions={
        <DownloadButton
          endpoint={exportEndpoints.organisation}
          input={{}}
          label="Download everything"
        />
      }
    >
      <DetailRow icon="database" text="Every record, as spreadsheets" />
      <DetailRow icon="paperclip" text="Every uploaded document" />
      <DetailRow icon="archive" text="One zip file, which can be large" />
    </Card>
  );
}

export function PersonalDataCard(): ReactNode {
  return (
    <Card
      tone="info"
      title="A copy of your data"
      actions={
        <DownloadButton
          endpoint={exportEndpoints.personalData}
          input={{}}
          label="Download my data"
        />
      }
    >
      <DetailRow icon="user" text="Your details and notifications" />
      <DetailRow icon="calendar" text="Your shifts, hours, pay and time off" />
      <DetailRow icon="paperclip" text="The documents you uploaded" />
    </Card>
  );
}
