import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Whether the system asks for as little motion as possible. */
export const useReducedMotion = create<boolean>(() => false);

const follow = (reduced: boolean): void => useReducedMotion.setState(reduced, true);
void AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);
