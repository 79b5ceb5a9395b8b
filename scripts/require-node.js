// Plain JavaScript, so that a Node too old to run the rest can still say so.
import console from 'node:console';
import process from 'node:process';

if (Number.parseInt(process.versions.node) < 24) {
  console.error(`This is Node ${process.versions.node}: install Node 24 or newer and try again.`);
  process.exit(1);
}
