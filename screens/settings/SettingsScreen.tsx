import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { DataRows } from '../../components/settings/DataRows';
import { DefaultBellRow } from '../../components/settings/DefaultBellRow';
import { EraseRow } from '../../components/settings/EraseRow';
import { HealthRow } from '../../components/settings/HealthRow';
import { LeadInRow } from '../../components/settings/LeadInRow';
import { PlanCard } from '../../components/settings/PlanCard';
import { ReminderRow } from '../../components/settings/ReminderRow';

export function SettingsScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <PlanCard />
      <Card hasRows>
        <ReminderRow />
        <HealthRow />
        <DefaultBellRow />
        <LeadInRow />
      </Card>
      <Card hasRows>
        <DataRows />
      </Card>
      <Card hasRows>
        <EraseRow />
      </Card>
      <AppText color="textSecondary" isCentered variant="caption">
        Everything you record stays on this phone.
      </AppText>
    </Screen>
  );
}
