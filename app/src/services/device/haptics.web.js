const PATTERNS_MS = {
  tap: 10,
  success: 60,
  warning: [60, 60, 60],
  error: [200, 80, 200],
};

// Safari has no vibration.
export const haptic = kind => navigator.vibrate?.(PATTERNS_MS[kind]);
