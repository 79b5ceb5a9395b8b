// Fetched together, by an `import()` of this file. Code that two `import()`s share is loaded by all.

export { AttachmentsPanel } from './attachments-panel.tsx';
export { DocumentsFact } from './documents-fact.tsx';
