import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { LegalSection } from '../../components/settings/LegalSection';
import { CREDITS, PRIVACY_STATEMENT, TERMS_OF_USE } from '../../constants/legalTexts';
import { VOICE_LICENSE_NOTICE } from '../../constants/voiceNotice';
import { useAppContext } from '../../hooks/useAppContext';

export function AboutScreen(): ReactElement {
  const { appVersion } = useAppContext().services.device;
  const [isLicenseShown, setIsLicenseShown] = useState(false);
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
      <Button
        label={isLicenseShown ? 'Hide the voice license' : 'Show the voice license'}
        onPress={() => setIsLicenseShown(!isLicenseShown)}
        variant="link"
      />
      {isLicenseShown && (
        <AppText color="textSecondary" variant="small">
          {VOICE_LICENSE_NOTICE}
        </AppText>
      )}
    </Screen>
  );
}
