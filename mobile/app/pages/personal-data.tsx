import type { ReactNode } from 'react';
import { Notice, Screen } from '@/components/common';
import { PersonalDataCard } from '@/components/exports/ArchiveCards';

export function PersonalDataScreen(): ReactNode {
  return (
    <Screen title="Download my data" width="narrow">
      <PersonalDataCard />
      <Notice
        icon="lock"
        message="You get one zip file for all your organisations. It holds personal details, so keep it somewhere safe."
      />
    </Screen>
  );
}
