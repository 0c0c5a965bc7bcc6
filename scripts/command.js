#!/usr/bin/env node
// The `social-drawing` command of the installed package.
const { runMain } = require('node:module');
const { version } = require('../package.json');

const USAGE = `Usage:
  social-drawing            serve the app and print its address
  social-drawing admin ...  manage moderators, passwords and backups
  social-drawing --version

Settings come from the environment:
  PORT          3000
  HOST          127.0.0.1; 0.0.0.0 lets other devices in
  DATA_DIR      .social-drawing in your home folder
  DATABASE_URL  a mysql:// address; without one, SQLite in DATA_DIR`;

const command = process.argv[2];

if (command === undefined) {
  require('./support/serveApp').serveApp();
} else if (command === 'admin') {
  process.argv.splice(1, 2, require.resolve('../backend/admin'));
  runMain();
} else if (command === '--version') {
  console.log(version);
} else if (command === '--help' || command === '-h') {
  console.log(USAGE);
} else {
  console.error(`There is no command named ${command}.\n\n${USAGE}`);
  process.exitCode = 2;
}
