import type { ReactElement } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { LegalSection } from '../../components/settings/LegalSection';
import { CREDITS, PRIVACY_STATEMENT, TERMS_OF_USE } from '../../constants/legalTexts';
import { useAppContext } from '../../hooks/useAppContext';

export function AboutScreen(): ReactElement {
  const { appVersion } = useAppContext().services.device;
  return (
    <Screen header={<ScreenHeader title="About and privacy" />}>
      <EmptyState
        mascotPose="seated"
        mascotSize={120}
        message={`Version ${appVersion}`}
        title="Stillspring"
      />
      <LegalSection {...PRIVACY_STATEMENT} />
      <LegalSection {...TERMS_OF_USE} />
      <LegalSection {...CREDITS} />
    </Screen>
  );
}
