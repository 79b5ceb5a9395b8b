import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { ScrollViewInstance, ViewInstance } from 'react-native';
import { space } from '../../../common/tokens.ts';
import type { MarkField } from '../../ui/field.tsx';

interface FormScrolling {
  scrollRef: RefObject<ScrollViewInstance | null>;
  markField: MarkField;
}

/** After each try to save, brings the topmost field with an error into view. */
export function useScrollToMarkedField(isSubmitting: boolean): FormScrolling {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const markedFields = useRef(new Set<ViewInstance>());

  const markField = useCallback((field: ViewInstance) => {
    markedFields.current.add(field);
    return () => void markedFields.current.delete(field);
  }, []);

  useEffect(() => {
    if (isSubmitting || scrollRef.current === null) return;
    void scrollToTopmost(scrollRef.current, [...markedFields.current]);
  }, [isSubmitting]);

  return { scrollRef, markField };
}

async function scrollToTopmost(
  scroller: ScrollViewInstance,
  fields: ViewInstance[],
): Promise<void> {
  const content = scroller.getInnerViewRef();
  if (content === null || fields.length === 0) return;

  const tops = await Promise.all(fields.map((field) => measureTop(field, content)));
  scroller.scrollTo({ y: Math.min(...tops) - space.lg });
}

function measureTop(field: ViewInstance, content: ViewInstance): Promise<number> {
  return new Promise((resolve) => field.measureLayout(content, (_left, top) => resolve(top)));
}
