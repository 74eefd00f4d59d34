import type { OrganisationDetail } from '@rotaloom/core/contract/organisations';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Badge,
  MenuGroup,
  MenuRow,
  ProgressBar,
  Text,
} from '@/components/common';
import { useAppNavigation } from '@/hooks';

type Setup = OrganisationDetail['setup'];

const STEPS = [
  {
    key: 'location',
    title: 'Add a location',
    subtitle: 'A site where your people work',
    icon: 'map-pin',
    route: 'Locations',
  },
  {
    key: 'job',
    title: 'Add a job',
    subtitle: 'What they do, and what it pays',
    icon: 'briefcase',
    route: 'Jobs',
  },
  {
    key: 'people',
    title: 'Invite people',
    subtitle: 'They get an e-mail to join you',
    icon: 'user-plus',
    route: 'InvitePerson',
  },
] as const;

export function isSetupComplete(setup: Setup): boolean {
  return STEPS.every(({ key }) => setup[key]);
}

export function SetupSteps({ setup }: { setup: Setup }): ReactNode {
  const { navigate } = useAppNavigation();
  const doneCount = STEPS.filter(({ key }) => setup[key]).length;
  return (
    <MenuGroup>
      <View className="gap-3 p-4">
        <View>
          <Text variant="section" role="heading" aria-level={2}>
            {isSetupComplete(setup)
              ? 'You are ready to build a rota'
              : 'Get ready for your first rota'}
          </Text>
          <Text color="muted">{`${doneCount} of ${STEPS.length} steps done`}</Text>
        </View>
        <ProgressBar
          label="Setup progress"
          fraction={doneCount / STEPS.length}
          tone="success"
        />
      </View>
      {STEPS.map(({ key, title, subtitle, icon, route }) => (
        <MenuRow
          key={key}
          title={title}
          subtitle={setup[key] ? undefined : subtitle}
          icon={setup[key] ? 'check' : icon}
          tone={setup[key] ? 'success' : 'info'}
          value={setup[key] && <Badge label="Done" tone="success" />}
          onPress={() => navigate(route)}
        />
      ))}
    </MenuGroup>
  );
}
