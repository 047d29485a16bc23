import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';
import { MOTION, SPACE } from '../../constants/themes.js';

/** Fades and slides a stack of cards in, except for people who ask for less motion. */
export function Appear({ children }) {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Animated.timing(progress, {
      toValue: 1,
      duration: MOTION.calm,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
    // Paper's theme hears only of changes to this setting.
    AccessibilityInfo.isReduceMotionEnabled().then((isAsked) => isAsked && progress.setValue(1));
  }, [progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SPACE.md, 0] });
  return (
    <Animated.View style={{ gap: SPACE.md, opacity: progress, transform: [{ translateY }] }}>
      {children}
    </Animated.View>
  );
}
