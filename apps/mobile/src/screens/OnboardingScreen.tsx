import { useEffect, useState, type ReactElement } from 'react';

import { HeroScreen } from '../components/HeroScreen';
import { Button } from '../components/ui/Button';
import { FailureNotice } from '../components/ui/FailureNotice';
import { Typography } from '../components/ui/Typography';
import { getOnboardingStep } from '../features/permissions/onboardingSteps';
import { PERMISSION_TEXT } from '../features/permissions/permissionText';
import { StepIndicator } from '../features/permissions/StepIndicator';
import { IconHero } from '../features/signIn/IconHero';
import { useSavePreferences } from '../hooks/account/usePreferences';
import { usePermissions, useRequestPermission } from '../hooks/platform/usePermissions';
import type { PermissionName } from '../platform/permissions';

export function OnboardingScreen(): ReactElement | null {
  const [finishedSteps, setFinishedSteps] = useState<PermissionName[]>([]);
  const step = getOnboardingStep(usePermissions(), finishedSteps);
  const requestPermission = useRequestPermission();
  const { mutate: savePreferences } = useSavePreferences();

  useEffect(() => {
    if (step === undefined) {
      savePreferences({ isOnboardingComplete: true });
    }
  }, [savePreferences, step]);

  if (step === undefined) {
    return null;
  }

  function finishStep(name: PermissionName): void {
    setFinishedSteps((steps) => [...steps, name]);
  }

  const { icon, title, explanation, actionLabel } = PERMISSION_TEXT[step];
  return (
    <HeroScreen
      hero={
        <IconHero icon={icon}>
          <StepIndicator step={step} />
        </IconHero>
      }
      footer={
        <>
          <Button
            label={actionLabel}
            isPending={requestPermission.isPending}
            onPress={() => requestPermission.mutate(step, { onSuccess: () => finishStep(step) })}
          />
          <Button variant="link" label="Skip" onPress={() => finishStep(step)} />
        </>
      }
    >
      <Typography role="heading" variant="title">
        {title}
      </Typography>
      <Typography color="muted" className="-mt-2">
        {explanation}
      </Typography>
      <FailureNotice error={requestPermission.error} />
    </HeroScreen>
  );
}
