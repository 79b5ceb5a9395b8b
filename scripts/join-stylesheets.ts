import { hash } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const STYLESHEET_LINK = /<link rel="stylesheet" href="([^"]+)">/g;
const PRELOAD_LINK = /<link rel="preload" href="[^"]+" as="style">\n/g;

/** Expo links each CSS file by itself, and a first visit would wait for dozens of requests. */
export function joinStylesheets(build: string): void {
  const page = path.join(build, 'index.html');
  const html = readFileSync(page, 'utf8');
  const files = [...html.matchAll(STYLESHEET_LINK)].map(([, href = '']) => path.join(build, href));
  const css = files.map((file) => readFileSync(file, 'utf8')).join('\n');

  const href = `/_expo/static/css/office-${hash('md5', css)}.css`;
  for (const file of files) rmSync(file);
  writeFileSync(path.join(build, href), css);

  const unlinked = html.replace(PRELOAD_LINK, '').replace(STYLESHEET_LINK, '');
  writeFileSync(page, unlinked.replace('</head>', `<link rel="stylesheet" href="${href}"></head>`));
}
