import type { RunKind } from '@rotaloom/core/rules/settlement';
import type { EmptyStateProps } from '@/components/common';

interface RunText {
  listTitle: string;
  newTitle: string;
  runName: string;
  accountName: string;
  accountsTitle: string;
  referenceName: string;
  empty: EmptyStateProps;
}

export const RUN_TEXT: Record<RunKind, RunText> = {
  pay: {
    listTitle: 'Pay runs',
    newTitle: 'New pay run',
    runName: 'Pay run',
    accountName: 'worker',
    accountsTitle: 'Workers',
    referenceName: 'payroll ID',
    empty: {
      icon: 'credit-card',
      title: 'No pay runs yet',
      message:
        'A pay run locks approved hours and gives you the file for payroll.',
    },
  },
  charge: {
    listTitle: 'Client charges',
    newTitle: 'New charge run',
    runName: 'Charge run',
    accountName: 'client',
    accountsTitle: 'Clients',
    referenceName: 'account code',
    empty: {
      icon: 'file-text',
      title: 'No charges yet',
      message:
        'A charge run locks approved hours and gives you a file for each client.',
    },
  },
};
