import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';

/** Lets a screen retitle its header, and put a badge or a button at the end of it. */
export function HeaderOptions({
  title,
  children,
}: {
  title?: string;
  children?: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ headerTitle: title, headerRight: () => children });
    return () => navigation.setOptions({ headerTitle: undefined, headerRight: undefined });
  }, [navigation, title, children]);
  return null;
}
