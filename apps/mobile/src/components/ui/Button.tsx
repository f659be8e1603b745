import type { ReactElement } from 'react';

import type { ColorName } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface Appearance {
  className: string;
  color: ColorName;
}

const VARIANTS = {
  primary: { className: 'bg-primary active:bg-primary-pressed', color: 'white' },
  danger: { className: 'bg-danger-button active:bg-danger-pressed', color: 'white' },
  secondary: { className: 'bg-container-muted active:bg-divider', color: 'foreground' },
  navy: { className: 'bg-navy-inset active:bg-navy-border', color: 'white' },
  link: { className: 'bg-transparent active:bg-badge', color: 'link' },
} satisfies Record<string, Appearance>;

// The label of a disabled link or navy button says why it is disabled, so it keeps its contrast.
const DISABLED_VARIANTS: Record<keyof typeof VARIANTS, Appearance> = {
  primary: { ...VARIANTS.primary, className: `${VARIANTS.primary.className} opacity-50` },
  danger: { ...VARIANTS.danger, className: `${VARIANTS.danger.className} opacity-50` },
  secondary: { ...VARIANTS.secondary, color: 'muted' },
  navy: { ...VARIANTS.navy, color: 'navyCaption' },
  link: { ...VARIANTS.link, color: 'muted' },
};

export interface ButtonProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isPending?: boolean;
  isDisabled?: boolean;
  onPress: () => unknown;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isPending = false,
  isDisabled = false,
  onPress,
}: ButtonProps): ReactElement {
  const { className, color } = (isDisabled ? DISABLED_VARIANTS : VARIANTS)[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      className={`min-h-[52px] flex-row items-center justify-center gap-2 rounded-control px-4 py-2 ${className}`}
      onPress={() => onPress()}
    >
      {isPending && <Spinner color={color} />}
      {icon && !isPending && <Icon name={icon} color={color} />}
      <Typography variant="bodyMedium" color={color} className="shrink text-center">
        {label}
      </Typography>
    </Touchable>
  );
}
