import type { Role } from '@rotaloom/core/rules/permissions';
import type { ReactNode } from 'react';
import type { Destination } from '@/app/navigation/routes';
import {
  Grid,
  Section,
  Tile,
  type IconName,
  type Tone,
} from '@/components/common';
import { useAppNavigation, useFontScale, useMembership } from '@/hooks';

/** Above it, a one-word label no longer fits half of a small phone. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.15;

interface Shortcut {
  label: string;
  icon: IconName;
  tone: Tone;
  destination: Destination;
  roles: readonly Role[];
}

const MANAGER_ROLES: readonly Role[] = ['admin', 'manager'];

const SHORTCUTS: Shortcut[] = [
  {
    label: 'Build rota',
    icon: 'calendar',
    tone: 'info',
    destination: { name: 'Rota' },
    roles: MANAGER_ROLES,
  },
  {
    label: 'Invite people',
    icon: 'user-plus',
    tone: 'accent',
    destination: { name: 'InvitePerson' },
    roles: ['admin'],
  },
  {
    label: 'Cover board',
    icon: 'life-buoy',
    tone: 'accent',
    destination: { name: 'CoverBoard' },
    roles: ['manager'],
  },
  {
    label: 'Compliance',
    icon: 'shield',
    tone: 'success',
    destination: { name: 'Compliance' },
    roles: MANAGER_ROLES,
  },
  {
    label: 'Timesheets',
    icon: 'clock',
    tone: 'warning',
    destination: { name: 'Timesheets' },
    roles: MANAGER_ROLES,
  },
  {
    label: 'Auto-fill',
    icon: 'zap',
    tone: 'info',
    destination: { name: 'AutoFill' },
    roles: MANAGER_ROLES,
  },
  {
    label: 'Time off',
    icon: 'thermometer',
    tone: 'danger',
    destination: { name: 'TeamTimeOff' },
    roles: MANAGER_ROLES,
  },
  {
    label: 'Availability',
    icon: 'calendar',
    tone: 'info',
    destination: { name: 'Availability' },
    roles: ['worker'],
  },
  {
    label: 'Time off',
    icon: 'sun',
    tone: 'warning',
    destination: { name: 'MyTimeOff' },
    roles: ['worker'],
  },
  {
    label: 'My pay',
    icon: 'credit-card',
    tone: 'success',
    destination: { name: 'MyPay' },
    roles: ['worker'],
  },
  {
    label: 'My swaps',
    icon: 'repeat',
    tone: 'accent',
    destination: { name: 'Board', params: { tab: 'mine' } },
    roles: ['worker'],
  },
];

export function Shortcuts(): ReactNode {
  const columnCount = useFontScale() > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2;
  const { role } = useMembership();
  const { openDestination } = useAppNavigation();
  return (
    <Section title="Shortcuts">
      <Grid columns={columnCount}>
        {SHORTCUTS.filter(({ roles }) => roles.includes(role)).map(
          ({ label, icon, tone, destination }) => (
            <Tile
              key={label}
              label={label}
              icon={icon}
              tone={tone}
              onPress={() => openDestination(destination)}
            />
          ),
        )}
      </Grid>
    </Section>
  );
}
