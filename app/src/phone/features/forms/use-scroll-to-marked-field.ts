import { useCallback, useEffect, useRef, type RefCallback, type RefObject } from 'react';
import type { ScrollViewInstance, ViewInstance } from 'react-native';
import { space } from '../../../common/tokens.ts';

interface FormRefs {
  scrollRef: RefObject<ScrollViewInstance | null>;
  /** For each field that shows an error. */
  markedFieldRef: RefCallback<ViewInstance>;
}

/** After each try to save, brings the topmost field with an error into view. */
export function useScrollToMarkedField(submitCount: number): FormRefs {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const markedFields = useRef(new Set<ViewInstance>());

  const markedFieldRef = useCallback((field: ViewInstance) => {
    markedFields.current.add(field);
    return () => void markedFields.current.delete(field);
  }, []);

  useEffect(() => {
    if (scrollRef.current) void scrollToTopmost(scrollRef.current, [...markedFields.current]);
  }, [submitCount]);

  return { scrollRef, markedFieldRef };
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
