import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** Calls `onBlur` when another screen covers this one. */
export function useBlurCallback(onBlur: () => void): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', onBlur), [navigation, onBlur]);
}
