import type { RouteCase } from './fixture.ts';

export const attention: Record<string, RouteCase> = {};
