import type { RouteCase } from './fixture.ts';

export const labelCases: Record<string, RouteCase> = {};
