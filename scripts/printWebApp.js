// Exports the web app if it has changed, and prints the folder, for SUNNY_WEB_APP.
import { exportWebApp } from './exportWebApp.js';

console.log(await exportWebApp());
