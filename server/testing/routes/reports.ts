import type { RouteCase } from './fixture.ts';

export const reports: Record<string, RouteCase> = {};
