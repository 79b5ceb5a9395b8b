import type { RouteCase } from './fixture.ts';

export const exportCases: Record<string, RouteCase> = {};
