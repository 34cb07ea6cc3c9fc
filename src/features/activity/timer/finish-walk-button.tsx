import { useRef, useState, type ReactElement } from 'react';

import { HOUR_MS } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { Button, useScaledWidth, type ButtonProps } from '@/ui';

import { EndTimeSheet } from './end-time-sheet';
import { FinishIcon } from './timer-icons';
import { useWalkTimer } from './use-walk-timer';

// A longer walk is more likely a timer that was left running.
const MAX_UNCONFIRMED_DURATION_MS = 6 * HOUR_MS;

interface FinishWalkButtonProps extends Pick<ButtonProps, 'size' | 'style'> {
  startAt: Date;
}

export function FinishWalkButton({ startAt, size, style }: FinishWalkButtonProps): ReactElement {
  const { t } = useTranslation('activity');
  const { saveWalk } = useWalkTimer();
  const isNarrow = useScaledWidth() < 360;
  const [isAskingEndTime, setIsAskingEndTime] = useState(false);
  // A ref, because several taps can arrive before the next render.
  const isSavingRef = useRef(false);

  async function finishWalk(): Promise<void> {
    const now = new Date();
    if (now.getTime() - startAt.getTime() > MAX_UNCONFIRMED_DURATION_MS) {
      setIsAskingEndTime(true);
    } else if (!isSavingRef.current) {
      isSavingRef.current = true;
      // WriteNoticeHost reports a storage failure.
      await saveWalk(now).catch(() => undefined);
      isSavingRef.current = false;
    }
  }

  return (
    <>
      <Button
        variant="onBrand"
        size={size}
        icon={size === 'small' ? undefined : FinishIcon}
        label={size === 'small' || isNarrow ? t('timer.finishShort') : t('timer.finish')}
        accessibilityLabel={t('timer.finish')}
        onPress={() => void finishWalk()}
        style={style}
      />
      {isAskingEndTime && (
        <EndTimeSheet startAt={startAt} onSave={saveWalk} onClose={() => setIsAskingEndTime(false)} />
      )}
    </>
  );
}
