import { extendRouter, StackRouter, type NavigationState } from 'expo-router';

/**
 * Makes a change of filter a step in the browser's history, while the page stays mounted. Of the
 * router's own ways, `navigate` adds no step, and `push` mounts the page anew and loses the focus.
 */
export const PageRouter = extendRouter(StackRouter, ({ baseRouter }) => ({
  getBrowserHistoryForAction(previous, next, action) {
    if (action.type === 'NAVIGATE' && paramsOf(previous) !== paramsOf(next))
      return { type: 'push' };
    return baseRouter.getBrowserHistoryForAction?.(previous, next, action);
  },
}));

function paramsOf({ routes, index }: NavigationState): string {
  return JSON.stringify(routes[index]?.params ?? {});
}
