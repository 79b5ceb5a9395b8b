import type { RouteCase } from './fixture.ts';

export const history: Record<string, RouteCase> = {};
