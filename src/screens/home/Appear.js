import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MOTION, SPACE } from '../../constants/themes.js';

/** Fades and slides a stack of cards in. Paper sets the scale to 0 for people who ask for less motion. */
export function Appear({ children }) {
  const duration = MOTION.calm * useTheme().animation.scale;
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Animated.timing(progress, { toValue: 1, duration, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [progress, duration]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SPACE.md, 0] });
  return (
    <Animated.View style={{ gap: SPACE.md, opacity: progress, transform: [{ translateY }] }}>
      {children}
    </Animated.View>
  );
}
