import type { ColorName } from '../../theme/tokens';

export type Tone = 'accent' | 'neutral' | 'success' | 'warning' | 'danger';

export const TONES: Record<Tone, { fillClassName: string; text: ColorName; icon: ColorName }> = {
  accent: { fillClassName: 'bg-badge', text: 'link', icon: 'link' },
  neutral: { fillClassName: 'bg-container-muted', text: 'muted', icon: 'muted' },
  success: { fillClassName: 'bg-success-fill', text: 'success', icon: 'successIcon' },
  warning: { fillClassName: 'bg-warning-fill', text: 'warning', icon: 'warningIcon' },
  danger: { fillClassName: 'bg-danger-fill', text: 'danger', icon: 'danger' },
};
