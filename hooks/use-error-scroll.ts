import type { FormikErrors } from 'formik';
import { useRef } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { SourceValues } from '@/types/source';

type FieldName = keyof SourceValues;

/** Returns the `ref` of the view that shows the errors of `names`. */
export type RegisterField = (...names: FieldName[]) => (view: View | null) => void;

/** `contentRef` goes on a view that wraps all content of the scroll view. */
export function useErrorScroll() {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const fieldViewsRef = useRef(new Map<string, View | null>());

  const registerField: RegisterField =
    (...names) =>
    (view) =>
      names.forEach((name) => fieldViewsRef.current.set(name, view));

  function scrollToFirstError(errors: FormikErrors<SourceValues>) {
    // Refs attach in tree order, so the map is in screen order.
    const [, view] = [...fieldViewsRef.current].find(([name]) => name in errors) ?? [];
    if (!view || !contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
  }

  return { scrollRef, contentRef, registerField, scrollToFirstError };
}
