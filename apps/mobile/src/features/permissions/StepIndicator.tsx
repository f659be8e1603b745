import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '../../components/ui/Typography';
import type { PermissionName } from '../../platform/permissions';
import { ONBOARDING_STEPS } from './onboardingSteps';

export function StepIndicator({ step }: { step: PermissionName }): ReactElement {
  const label = `Step ${ONBOARDING_STEPS.indexOf(step) + 1} of ${ONBOARDING_STEPS.length}`;

  return (
    <View className="items-center gap-2.5">
      <Typography variant="sectionLabel" color="navyCaption">
        {label}
      </Typography>
      <View aria-hidden className="flex-row gap-1.5">
        {ONBOARDING_STEPS.map((name) => (
          <View
            key={name}
            className={`h-1.5 rounded-full ${name === step ? 'w-6 bg-white' : 'w-1.5 bg-navy-caption'}`}
          />
        ))}
      </View>
    </View>
  );
}
