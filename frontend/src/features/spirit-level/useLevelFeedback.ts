import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { getLevelHint } from './levelText';
import type { LevelIndication } from './useSpiritLevel';

/** The tick vibrates the sensor. This interval keeps it from retriggering itself. */
const MIN_TICK_INTERVAL_MS = 1500;
/** A hint is spoken once it has been stable for this long, so that announcements do not overlap. */
const HINT_ANNOUNCEMENT_DELAY_MS = 1000;

/** Non-visual feedback, for a phone held at arm's length: a tick on reaching level, and spoken hints. */
export function useLevelFeedback(indication: LevelIndication): void {
  const { t } = useTranslation();
  const lastTickAtMsRef = useRef(-Infinity);

  useEffect(() => {
    if (indication.status === 'starting') return;
    if (indication.status !== 'level') {
      const timer = setTimeout(
        () => AccessibilityInfo.announceForAccessibility(getLevelHint(indication, t)),
        HINT_ANNOUNCEMENT_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }
    if (performance.now() - lastTickAtMsRef.current < MIN_TICK_INTERVAL_MS) return;
    lastTickAtMsRef.current = performance.now();
    void impactAsync(ImpactFeedbackStyle.Light);
    AccessibilityInfo.announceForAccessibility(t('spiritLevel.levelAnnouncement'));
  }, [indication, t]);
}
