import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { QueryStatus } from '../../components/history/QueryStatus';
import { useSessionDetail } from '../../hooks/useSessionDetail';
import { SessionDetailContent } from './SessionDetailContent';

type SessionDetailScreenProps = StaticScreenProps<{ sessionId: string }>;

export function SessionDetailScreen({ route }: SessionDetailScreenProps): ReactElement {
  const navigation = useNavigation();
  const { data: detail, hasFailed, retryQuery } = useSessionDetail(route.params.sessionId);
  const header = <ScreenHeader title="Session" />;

  if (detail) return <SessionDetailContent key={detail.session.id} {...detail} header={header} />;
  return (
    <Screen header={header}>
      {detail === null ? (
        <EmptyState mascotPose="seated" title="This session is no longer in your history">
          <Button label="Back to History" onPress={navigation.goBack} variant="secondary" />
        </EmptyState>
      ) : (
        <QueryStatus
          failureTitle="This session couldn’t be loaded"
          hasFailed={hasFailed}
          onRetry={retryQuery}
        />
      )}
    </Screen>
  );
}
