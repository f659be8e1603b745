import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import type { Tone } from './tones';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface RowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  /** Rows that show a name truncate it. Others wrap their title. */
  isTitleTruncated?: boolean;
  /** At the end of the title's line, which leaves the row's full width to the subtitle. */
  titleAccessory?: ReactNode;
  subtitle?: string | ReactElement;
  icon?: IconName;
  tone?: Tone;
  /** Takes the position of `icon`. */
  leading?: ReactNode;
  /** Defaults to a chevron in a row that has `onPress`. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  onPress?: () => void;
}

const ROW_CLASS_NAME = 'flex-row items-center gap-3 pl-3.5';

export function Row({
  title,
  isTitleTruncated = false,
  titleAccessory,
  subtitle,
  icon,
  tone = 'accent',
  leading,
  trailing,
  isDisabled = false,
  onPress,
  ...accessibilityProps
}: RowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const titleColor = tone === 'danger' ? 'danger' : 'foreground';
  const hasChevron =
    onPress && !isDisabled && trailing === undefined && titleAccessory === undefined;

  const content = (
    <>
      {icon ? <IconBadge icon={icon} tone={isDisabled ? 'neutral' : tone} /> : leading}
      <View className="min-h-[65px] flex-1 flex-row items-center gap-2.5 border-t border-divider pr-3.5">
        <View className="flex-1 py-2.5">
          <View
            className={
              isTextLarge ? 'items-start' : 'flex-row items-center justify-between gap-2.5'
            }
          >
            <Typography
              variant="bodyMedium"
              color={isDisabled ? 'muted' : titleColor}
              numberOfLines={isTitleTruncated && !isTextLarge ? 1 : undefined}
              className="max-w-full shrink"
            >
              {title}
            </Typography>
            {titleAccessory}
          </View>
          {typeof subtitle === 'string' ? (
            <Typography variant="detail" color="muted">
              {subtitle}
            </Typography>
          ) : (
            subtitle
          )}
        </View>
        {hasChevron ? <Icon name="chevron-forward" size={18} color="muted" /> : trailing}
      </View>
    </>
  );

  if (onPress === undefined) {
    return <View className={ROW_CLASS_NAME}>{content}</View>;
  }
  return (
    <Touchable
      className={ROW_CLASS_NAME}
      disabled={isDisabled}
      onPress={onPress}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}
