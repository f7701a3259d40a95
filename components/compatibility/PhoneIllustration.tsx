import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { shadows } from '../../constants/theme';
import { DestinationCover } from '../destination/DestinationCover';
import { Icon, type IconName } from '../ui';

const MIN_SIZE = 104;
const MAX_SIZE = 210;
/** The height that the rest of the screen needs. The illustration takes what is left. */
const RESERVED_HEIGHT = 600;

const BADGES = {
  question: { icon: 'help', backgroundClass: 'bg-highlight', color: 'action' },
  success: { icon: 'checkmark', backgroundClass: 'bg-success', color: 'inverse' },
  failure: { icon: 'close', backgroundClass: 'bg-danger', color: 'inverse' },
} as const satisfies Record<string, { icon: IconName; backgroundClass: string; color: string }>;

export type PhoneBadge = keyof typeof BADGES;

/** A phone that shows a destination cover, with a status badge at its corner. */
export function PhoneIllustration({ badge = 'question' }: { badge?: PhoneBadge }): ReactElement {
  const freeHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const size = Math.max(MIN_SIZE, Math.min(MAX_SIZE, freeHeight));
  const { icon, backgroundClass, color } = BADGES[badge];
  return (
    <View
      aria-hidden
      className="items-center justify-center self-center rounded-full bg-brand-tint"
      style={{ width: size, height: size }}
    >
      <View
        className="h-[84%] w-[44%] bg-action p-1"
        style={{ borderRadius: size * 0.09, boxShadow: shadows.raised }}
      >
        <DestinationCover destinationId="JP" style={{ flex: 1, borderRadius: size * 0.09 - 4 }}>
          <View className="mt-[7%] h-[4%] w-[32%] self-center rounded-full bg-action" />
        </DestinationCover>
      </View>
      <View
        className={`absolute bottom-[6%] right-[13%] h-[28%] w-[28%] items-center justify-center rounded-full border-[3px] border-surface ${backgroundClass}`}
      >
        <Icon name={icon} size={size * 0.15} color={color} />
      </View>
    </View>
  );
}
