// Vitest runs a setup file again when a test imports it, so the server lives in a plain module.
import './server-of-this-file.ts';
