import type { RouteCase } from './fixture.ts';

export const importCases: Record<string, RouteCase> = {};
